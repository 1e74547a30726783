import { createCollectionTable } from "./create-collection-table";

export const challenges = `
${createCollectionTable("challenges", {
	scope: "profile",
	key: "id",
	columns: `name text NOT NULL,
	kind text NOT NULL,
	starts_on date NOT NULL,
	ends_on date NOT NULL,
	game_count integer NOT NULL,
	play_count integer NOT NULL,
	cost_per_play double precision NOT NULL,
	game_ids uuid[] NOT NULL,
	excluded_game_ids uuid[] NOT NULL`,
})}
CREATE INDEX ON challenges USING gin (game_ids);
CREATE INDEX ON challenges USING gin (excluded_game_ids);`;
