import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillFields,
  pressButton,
  pressButtons,
  pressWords,
  saveBody,
  scrollToRow,
} from '../support/actions';
import { getViewportTop, isInViewport } from '../support/list-layout';
import { getField, getHighlightedText, getPassageRow, queryButton } from '../support/queries';
import { createStorage, relaunchApp, renderApp, renderLibrary } from '../support/render-app';
import {
  createHarbourLibrary,
  createLibrary,
  createNumberedBody,
  HARBOUR_BODY,
  WAITING_READING,
} from '../support/seeds';
import { leaveForeground } from '../support/system-events';

describe('After an edit of the body', () => {
  const shortenedBody = createNumberedBody(200).split('\n\n').slice(40).join('\n\n');

  async function scrollLongText() {
    const storage = await renderLibrary(createLibrary(createNumberedBody(200)), '/texts/harbour');
    await scrollToRow(getPassageRow('Entry 1 '), 120);
    return storage;
  }

  it('keeps the same words in view when text above them is deleted', async () => {
    await scrollLongText();

    await saveBody(shortenedBody);

    expect(isInViewport(getPassageRow('Entry 122 '))).toBe(true);
  });

  it('reopens at the same words when the edit was saved from a Library draft', async () => {
    const firstStorage = await scrollLongText();
    await pressButton('Edit');
    await fillFields({ 'Passage text': shortenedBody });
    await leaveForeground();
    const storage = await relaunchApp(firstStorage);

    await pressButtons(/^Unfinished text/, 'Save');
    await relaunchApp(storage);
    await pressButton(/^The Harbour/);

    expect(getViewportTop(getPassageRow('Entry 121 '))).toBe(0);
  });

  it('stores the same words when the write of a scroll was pending at the save', async () => {
    const storage = await renderLibrary(createLibrary(createNumberedBody(200)), '/texts/harbour');
    const firstRow = getPassageRow('Entry 1 ');
    await pressButton('Edit');
    await fillFields({ 'Passage text': shortenedBody });
    // The list beneath the editor scrolls, so that its delayed write follows the commit.
    await scrollToRow(firstRow, 120);
    expect(storage.getEntries()).not.toHaveProperty(['scrollPosition:harbour']);

    await pressButton('Save');
    await leaveForeground();
    await relaunchApp(storage);
    await pressButton(/^The Harbour/);

    expect(getViewportTop(getPassageRow('Entry 121 '))).toBe(0);
  });

  it('opens the picker at the same words, not at its old offset', async () => {
    await scrollLongText();
    await pressButtons('New Reading', 'Add evidence');
    await pressButtons('Cancel', 'Cancel');
    await saveBody(shortenedBody);

    await pressButtons('New Reading', 'Add evidence');

    expect(getViewportTop(getPassageRow('Entry 121 '))).toBe(0);
  });

  it('expands the header when the body no longer scrolls', async () => {
    await scrollLongText();

    await saveBody('One line.');

    expect(screen.getByText('Ada Marsh · 2 words')).toBeOnTheScreen();
  });

  it('reports another flagged line although an equal count was dismissed', async () => {
    await renderLibrary(createHarbourLibrary(WAITING_READING), '/texts/harbour');
    await saveBody(HARBOUR_BODY.replace('lamp', 'fire'));
    await pressButton('Dismiss');

    await saveBody(HARBOUR_BODY.replace('Gulls', 'Terns'));

    expect(screen.getByRole('alert', { name: '1 evidence line not found' })).toBeOnTheScreen();
  });

  it('drops the mark of a passage screen lower in the stack', async () => {
    await renderLibrary(createHarbourLibrary(WAITING_READING), '/readings/waiting');
    await pressButton(/^Gulls circled/);
    await pressWords('lamp');
    await pressButtons(/^Waiting, /, 'Open The Harbour');

    await saveBody(`A new opening. ${HARBOUR_BODY}`);
    await pressButtons('Back', 'Back');

    expect(getHighlightedText('active')).toBe('');
  });
});

describe('Go there in the Text Editor', () => {
  const body = createNumberedBody(200);

  async function editAtRow(rowIndex: number) {
    await renderLibrary(createLibrary(body), '/texts/harbour');
    await scrollToRow(getPassageRow('Entry 1 '), rowIndex);
    await pressButton('Edit');
  }

  it('puts the caret at the reading position', async () => {
    await editAtRow(120);

    await pressButton('Go there');

    const offset = body.indexOf('Entry 121 ');
    expect(getField('Passage text')).toHaveProp('selection', { start: offset, end: offset });
  });

  it('releases the caret once it moves', async () => {
    await editAtRow(120);
    await pressButton('Go there');

    fireEvent(getField('Passage text'), 'selectionChange');

    expect(getField('Passage text').props.selection).toBeUndefined();
  });

  it('is absent near the start of the text', async () => {
    await editAtRow(5);

    expect(queryButton('Go there')).toBeNull();
  });

  it('is absent once the body has changed', async () => {
    await editAtRow(120);

    await fillFields({ 'Passage text': `A preface. ${body}` });

    expect(queryButton('Go there')).toBeNull();
  });
});

describe('The draft of a text whose body is unreadable', () => {
  it('repairs the text when it is saved', async () => {
    const storage = await renderLibrary(createHarbourLibrary(), '/texts/harbour/edit');
    await fillFields({ 'Passage text': 'The surviving words.' });
    await leaveForeground();
    const entries = { ...storage.getEntries(), 'body:harbour:1': '{' };
    screen.unmount();
    await renderApp(createStorage(entries));

    await pressButtons(/^Unfinished text/, 'Save');

    expect(getPassageRow('The surviving words.')).toBeOnTheScreen();
  });
});
