/** A browser reads a picked file in place, so there is no copy to delete. */
export function deletePickedFiles(): void {}
