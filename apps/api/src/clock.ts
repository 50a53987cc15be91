export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The instant `ms` from now, in the one format that is stored, so that instants compare as strings. */
export const instantIn = (ms: number): string => new Date(Date.now() + ms).toISOString();

export const now = (): string => instantIn(0);
