/** Finds one logger's plays of a game without reading their other plays, or other loggers'. */
export const playsByGame = `
CREATE INDEX plays_by_game ON plays (game_id, created_by);
DROP INDEX plays_game_id_idx;
`;
