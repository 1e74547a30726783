export const rules = `SELECT 1;`;
