/** A browser streams a File in FormData from disk by itself. */
export const uploadFromDisk = undefined;
