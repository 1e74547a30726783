/** The reader restores ligatures and finds more headings, so the stored rulebooks are read again. */
export const rereadRulebooks = `
UPDATE rulebooks SET is_outdated = true WHERE status = 'ready';
`;
