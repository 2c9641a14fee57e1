import { getEvidenceSpan, hasEvidenceSpan } from '@/lib/evidence/evidence-line';
import type { EvidenceInput } from '@/lib/records';

import type { StoredDraft } from './stored-records';

// Between two saves from its editor, a Reading's lines are only appended or replaced in their
// position. So a saved line whose id differs from the base id at its index came from elsewhere.

type BaseIds = StoredDraft['baseEvidenceIds'];

function hasLine(lines: readonly EvidenceInput[], id: string): boolean {
  return lines.some((line) => line.id === id);
}

/** Compares the quotes too, since the offsets in a draft may predate an edit of the text. */
function isCited(lines: readonly EvidenceInput[], line: EvidenceInput): boolean {
  const equalQuotes = lines.filter(({ quote }) => quote === line.quote);
  return hasEvidenceSpan(equalQuotes, getEvidenceSpan(line));
}

/** Advances the base only for the saved lines that the editor has, since it may not show the rest. */
export function getBaseEvidenceIds(
  savedLines: readonly EvidenceInput[],
  draftLines: readonly EvidenceInput[],
  previousBaseIds: BaseIds | undefined,
): BaseIds {
  return savedLines.map(({ id }, index) =>
    !previousBaseIds || hasLine(draftLines, id) ? id : (previousBaseIds[index] ?? null),
  );
}

/** Applies the additions and replacements since `baseIds`. Returns `draftLines` if there are none. */
export function mergeDraftEvidence(
  savedLines: readonly EvidenceInput[],
  draftLines: readonly EvidenceInput[],
  baseIds: BaseIds,
): readonly EvidenceInput[] {
  const unsavedLines = draftLines.filter(({ id }) => !baseIds.includes(id));
  let mergedLines = draftLines;
  savedLines.forEach((savedLine, index) => {
    const baseId = baseIds[index] ?? null;
    if (savedLine.id === baseId) return;

    const newLines = isCited(unsavedLines, savedLine) ? [] : [savedLine];
    mergedLines =
      baseId !== null && hasLine(mergedLines, baseId)
        ? mergedLines.flatMap((line) => (line.id === baseId ? newLines : [line]))
        : [...mergedLines, ...newLines];
  });
  return mergedLines;
}
