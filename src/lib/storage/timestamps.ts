interface Timestamps {
  readonly createdAt: string;
  readonly updatedAt: string;
}

/** Returns a saved record's timestamps. `updatedAt` increases even if the clock does not. */
export function getNextTimestamps(now: Date, previous: Timestamps | undefined): Timestamps {
  if (!previous) return { createdAt: now.toISOString(), updatedAt: now.toISOString() };
  const earliestTime = Date.parse(previous.updatedAt) + 1;
  const updatedAt = earliestTime > now.getTime() ? new Date(earliestTime) : now;
  return { createdAt: previous.createdAt, updatedAt: updatedAt.toISOString() };
}
