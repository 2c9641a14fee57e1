import * as fc from 'fast-check';

import type { Store } from '../store';
import type { LibraryModel, ModelLine } from './library-model';
import {
  BODY,
  createLine,
  createReadingDraft,
  createReadingFields,
  createTextDraft,
  createTextFields,
  DOOR,
  LAMP,
  RAIN,
  scrollTo,
} from './store-helpers';

const QUOTES = [LAMP, DOOR, RAIN];

const COMMIT_NAMES = [
  'saveText',
  'saveReading',
  'addEvidence',
  'replaceEvidence',
  'deleteText',
  'deleteReading',
  'clearLibrary',
  'updateAppState',
] as const;
const OTHER_NAMES = [
  'saveTextDraft',
  'saveReadingDraft',
  'discardTextDraft',
  'discardReadingDraft',
  'saveScrollPosition',
  'clearReadings',
] as const;

type CommandName = (typeof COMMIT_NAMES)[number] | (typeof OTHER_NAMES)[number];

/** Repeats the commands that build a library, so that the deletes find something to remove. */
const FREQUENT_NAMES: CommandName[] = ['saveText', 'saveReading', 'saveReading', 'addEvidence'];

function createCommandArbitrary(names: readonly CommandName[]) {
  return fc.record({
    name: fc.constantFrom(...names, ...FREQUENT_NAMES, ...FREQUENT_NAMES),
    textSlot: fc.nat(1),
    readingSlot: fc.nat(1),
    quotes: fc.shuffledSubarray(QUOTES, { minLength: 1 }),
    amount: fc.nat(3),
  });
}

export const commitArbitrary = createCommandArbitrary(COMMIT_NAMES);
export const commandArbitrary = createCommandArbitrary([
  ...COMMIT_NAMES,
  ...OTHER_NAMES,
  'saveReadingDraft',
]);

type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The same action on the Store and on the model. */
type Action = [runOnStore: (store: Store) => Promise<unknown>, runOnModel: () => boolean];

/** Like the app, this never reuses the id of a deleted record. */
function getSlotId(model: LibraryModel, prefix: string): string {
  let index = 0;
  while (model.deletedIds.has(`${prefix}.${index}`)) index += 1;
  return `${prefix}.${index}`;
}

function toEvidence({ id, quote }: ModelLine) {
  return createLine(id, quote, BODY);
}

/** `label` is unique to the command, and serves as its title and as the id of its new lines. */
export function createAction(model: LibraryModel, command: Command, label: string): Action {
  const { quotes, amount } = command;
  const textId = getSlotId(model, `text-${command.textSlot}`);
  const id = getSlotId(model, `${textId}-reading-${command.readingSlot}`);
  const lines = quotes.map((quote, index) => ({ id: `${label}-${index}`, quote }));
  const line = lines[0]!;
  const savedLines = model.getReading(id)?.lines ?? [];
  const replacedId = savedLines[amount % savedLines.length]?.id;
  const draftLines = model.getDraft(id)?.lines ?? [
    ...savedLines.toReversed(),
    { id: label, quote: 'night' },
  ];
  const body = quotes.join('\n\n');
  const evidence = lines.map(toEvidence);
  const readingDraft = createReadingDraft(id, textId, draftLines.map(toEvidence));

  const actions: Record<CommandName, Action> = {
    saveText: [
      (store) => store.saveText(textId, createTextFields({ title: label, body })),
      () => model.saveText(textId, label, quotes),
    ],
    saveReading: [
      (store) =>
        store.saveReading(id, textId, createReadingFields({ confidence: amount, evidence })),
      () => model.saveReading({ id, textId, confidence: amount, lines }),
    ],
    addEvidence: [
      (store) => store.addEvidence(id, toEvidence(line)),
      () => model.citeLine(id, line, undefined),
    ],
    replaceEvidence: [
      (store) => store.replaceEvidence(id, replacedId ?? 'unknown', toEvidence(line)),
      () => model.citeLine(id, line, replacedId),
    ],
    deleteText: [(store) => store.deleteText(textId), () => model.deleteText(textId)],
    deleteReading: [(store) => store.deleteReading(id), () => model.deleteReading(id)],
    clearReadings: [(store) => store.clearReadings(), () => model.clearReadings()],
    clearLibrary: [(store) => store.clearLibrary(), () => model.clearLibrary()],
    updateAppState: [
      (store) => store.updateAppState({ passageFontSize: amount }),
      () => model.setPassageFontSize(amount),
    ],
    saveTextDraft: [
      (store) => store.saveDraft(createTextDraft(textId, { title: label })),
      () => model.saveDraft({ id: textId, textId: null, title: label, lines: [] }),
    ],
    saveReadingDraft: [
      (store) =>
        store.saveDraft({ ...readingDraft, fields: { ...readingDraft.fields, title: label } }),
      () => model.saveDraft({ id, textId, title: label, lines: draftLines }),
    ],
    discardTextDraft: [(store) => store.discardDraft(textId), () => model.discardDraft(textId)],
    discardReadingDraft: [(store) => store.discardDraft(id), () => model.discardDraft(id)],
    saveScrollPosition: [
      (store) => scrollTo(store, textId, amount),
      () => model.saveScrollPosition(textId, amount),
    ],
  };
  return actions[command.name];
}
