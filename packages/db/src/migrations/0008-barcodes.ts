export const barcodes = `SELECT 1;`;
