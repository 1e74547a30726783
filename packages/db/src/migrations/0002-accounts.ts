export const accounts = `SELECT 1;`;
