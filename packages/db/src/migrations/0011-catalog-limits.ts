/** Records failed BoardGameGeek searches, and recounts every barcode: version 1 kept those of deleted accounts, and any number for a game. */
export const catalogLimits = `
ALTER TABLE bgg_searches ADD failed boolean NOT NULL DEFAULT false;

UPDATE games SET barcodes = '{}' WHERE barcodes <> '{}' AND NOT is_manual;
UPDATE games g SET barcodes = listed.codes[:20]
FROM (
	SELECT game_id, array_agg(code ORDER BY vote_count DESC, first_voted_at, code) AS codes
	FROM (
		SELECT DISTINCT ON (code) code, game_id, count(*) AS vote_count, min(voted_at) AS first_voted_at
		FROM barcode_votes JOIN games ON games.id = game_id AND NOT is_manual
		GROUP BY code, game_id ORDER BY code, vote_count DESC, first_voted_at
	) winners
	GROUP BY game_id
) listed
WHERE g.id = listed.game_id;
`;
