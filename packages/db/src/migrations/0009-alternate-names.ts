/** Denormalizes `game_names`, so that devices can search other titles and reading a game needs no join. */
export const alternateNames = `
ALTER TABLE games ADD COLUMN alternate_name_words text[] NOT NULL DEFAULT '{}';

UPDATE games g SET alternate_name_words = alternate.words
FROM (
	SELECT n.game_id, array_agg(DISTINCT word) AS words
	FROM game_names n JOIN games named ON named.id = n.game_id, unnest(tsvector_to_array(n.words)) word
	WHERE strpos(named.name_key, word) = 0
	GROUP BY n.game_id
) alternate
WHERE g.id = alternate.game_id;
`;
