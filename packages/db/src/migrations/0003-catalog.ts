export const catalog = `SELECT 1;`;
