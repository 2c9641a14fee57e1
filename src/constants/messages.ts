import { CONFIDENCE } from './limits';

/** Messages that more than one module shows. */
export const MESSAGE = {
  saveFailed: "Couldn't save — storage is full or unavailable",
  invalidConfidence: `Enter a whole number from ${CONFIDENCE.min} to ${CONFIDENCE.max}`,
  duplicateEvidence: 'This Reading already has that line',
  noneFound: 'None found in this text',
} as const;
