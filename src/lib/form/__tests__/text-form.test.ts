import { describe, expect, it, vi } from 'vitest';

import { areTextFieldsEqual, BLANK_TEXT_FIELDS, createTextForm } from '../text-form';

describe('createTextForm', () => {
  it('counts the words of the latest body', () => {
    const form = createTextForm({ ...BLANK_TEXT_FIELDS, body: 'It was' });

    form.setFields({ body: 'It was a dark night.' });

    expect(form.getWordCount()).toBe(5);
  });

  it('notifies a listener until it unsubscribes', () => {
    const form = createTextForm(BLANK_TEXT_FIELDS);
    const listener = vi.fn();
    const unsubscribe = form.subscribe(listener);

    form.setFields({ title: 'A' });
    unsubscribe();
    form.setFields({ title: 'B' });

    expect(listener).toHaveBeenCalledOnce();
  });
});

describe('areTextFieldsEqual', () => {
  it('holds for a copy', () => {
    expect(areTextFieldsEqual(BLANK_TEXT_FIELDS, { ...BLANK_TEXT_FIELDS })).toBe(true);
  });

  it.each(['title', 'author', 'body'])('detects a changed %s', (field) => {
    expect(areTextFieldsEqual(BLANK_TEXT_FIELDS, { ...BLANK_TEXT_FIELDS, [field]: 'x' })).toBe(
      false,
    );
  });
});
