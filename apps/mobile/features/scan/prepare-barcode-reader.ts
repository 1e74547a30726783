/** iOS and Android have a native barcode reader that needs no setup. */
export async function prepareBarcodeReader(): Promise<void> {}
