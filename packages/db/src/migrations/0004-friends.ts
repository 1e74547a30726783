export const friends = `SELECT 1;`;
