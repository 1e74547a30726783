export const photos = `SELECT 1;`;
