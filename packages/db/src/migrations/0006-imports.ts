export const imports = `SELECT 1;`;
