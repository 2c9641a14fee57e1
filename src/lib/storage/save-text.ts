import { countWords } from '@/lib/analysis/count-words';
import { formatOpening } from '@/lib/format/format-opening';
import type { TextFields, TextSummary } from '@/lib/records';
import { assertNoFieldErrors } from '@/lib/validation/field-errors';
import { validateTextFields } from '@/lib/validation/text-fields';

import { loadBody } from './body-operations';
import { completeRecheck } from './evidence-recheck';
import { ignoreFailure } from './ignore-failure';
import { getBodyKey, TEXTS_KEY } from './keys';
import { sortTexts } from './record-order';
import { mapScrollPosition, writeScrollPosition } from './scroll-position';
import { assertNotDeleted, type StoreContext } from './store-context';
import { getNextTimestamps } from './timestamps';

/** Writes a changed body under a new key, so that `texts` commits the summary and body together. */
export async function saveText(
  context: StoreContext,
  id: string,
  fields: TextFields,
): Promise<void> {
  assertNoFieldErrors(validateTextFields(fields));
  assertNotDeleted(context, id);
  const { texts, writer } = context;
  const { body } = fields;
  const previous = texts.get(id);
  const previousBody = previous ? await loadBody(context, previous) : null;
  const isBodyChanged = body !== previousBody;

  const text: TextSummary = {
    id,
    title: fields.title.trim(),
    author: fields.author.trim(),
    wordCount: countWords(body),
    excerpt: formatOpening(body),
    bodyRevision: (previous?.bodyRevision ?? 0) + (isBodyChanged ? 1 : 0),
    ...getNextTimestamps(context.now(), previous),
  };
  const collection = {
    generation: texts.getGeneration(),
    texts: sortTexts([text, ...texts.getAll().filter((other) => other.id !== id)]),
  };

  if (isBodyChanged) await writer.write(getBodyKey(text), body);
  await writer.write(TEXTS_KEY, collection);

  texts.setCollection(collection);
  context.bodies.setBody(id, body);
  if (previousBody !== null) mapScrollPosition(context, id, previousBody, body);
  writer.markObsolete(context.drafts.removeById(id));
  if (previous && isBodyChanged) writer.markObsolete([getBodyKey(previous)]);
  const recheckWrite = completeRecheck(context, text, body);
  context.notifyListeners();

  await recheckWrite;
  if (isBodyChanged) await ignoreFailure(writeScrollPosition(context, id));
  await writer.cleanUp();
}
