/** A second tap or Enter within this time is taken to be accidental. */
export const REPEAT_INTERVAL_MS = 500;
