/** Messages that more than one screen shows. */
export const MESSAGE = {
  saveFailed: "Couldn't save — storage is full or unavailable",
  deleteFailed: "Couldn't delete — storage is unavailable. Try again.",
  duplicateEvidence: 'This Reading already has that line',
  evidenceNotFound: 'Not found in current text',
  noneFound: 'None found in this text',
} as const;
