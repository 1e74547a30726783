/** A phone reads barcodes by itself. */
export function prepareBarcodeReader(): void {}
