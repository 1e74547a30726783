import { createCollectionTable } from "./create-collection-table";

export const shelfDetails = `
ALTER TABLE games ADD designers text[], ADD min_age integer,
	ADD best_player_counts integer[], ADD recommended_player_counts integer[];

ALTER TABLE personal_game_data ADD exact_rating double precision CHECK (exact_rating BETWEEN 1 AND 10);
UPDATE personal_game_data
SET exact_rating = rating, stamps = stamps || jsonb_strip_nulls(jsonb_build_object('exactRating', stamps -> 'rating'))
WHERE rating IS NOT NULL OR stamps -> 'rating' IS NOT NULL;

${createCollectionTable("shelf_details", {
	scope: "shelf",
	key: "gameId",
	columns: `name text, cover_url text, year integer, min_players integer, max_players integer CHECK (max_players >= min_players),
	play_minutes integer, difficulty double precision CHECK (difficulty BETWEEN 1 AND 5),
	designers text[], min_age integer, best_player_counts integer[], recommended_player_counts integer[],
	is_expansion boolean, base_game_id uuid REFERENCES games`,
})}
CREATE INDEX ON shelf_details (base_game_id) WHERE base_game_id IS NOT NULL;`;
