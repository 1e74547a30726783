/** An upload or download that moves no bytes for this long is disconnected, which lets the account's next one start. */
export const STALL_TIMEOUT_MS = 60_000;
