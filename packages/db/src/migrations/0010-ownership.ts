/** Records each member's own status for a shared game, and makes the replacement of a manual game apply per profile. */
export const ownership = `
-- By profile id: the status that each member who brought or added the game last gave it.
ALTER TABLE shelf_items ADD contributions jsonb NOT NULL DEFAULT '{}';

-- Version 1 stored who contributed a game, latest last, but not with which status. Their hidden personal shelf has the
-- status that they brought. If the game became owned in the household, the latest member who could have done that owns it.
WITH contributors AS (
	SELECT item.id, item.status, member.id AS profile_id, contributor.position, brought.status AS brought_status,
		member.id IS NOT DISTINCT FROM item.withdrawn_by AS removed,
		coalesce((item.stamps ->> 'status')::numeric / 1000 > extract(epoch FROM member.household_joined_at), false) AS moved_since_join,
		NOT EXISTS (SELECT FROM profiles WHERE household_id = item.household_id AND id <> member.id) AS is_only_member
	FROM shelf_items item
	CROSS JOIN unnest(item.contributor_ids || item.withdrawn_by) WITH ORDINALITY AS contributor (id, position)
	JOIN profiles member ON member.id = contributor.id AND member.household_id = item.household_id
	LEFT JOIN shelf_items brought
		ON member.brought_games AND brought.shelf_id = member.id AND brought.game_id = item.game_id AND NOT brought.removed
), inferred AS (
	SELECT id, profile_id, removed, CASE
		WHEN is_only_member AND moved_since_join THEN status
		WHEN brought_status = 'owned' THEN 'owned'
		WHEN status = 'wishlist' THEN 'wishlist'
		WHEN brought_status = 'wishlist' AND bool_or(brought_status = 'owned') OVER item THEN 'wishlist'
		WHEN position = max(position) FILTER (WHERE brought_status IS NULL OR moved_since_join) OVER item THEN 'owned'
		ELSE 'wishlist'
	END AS status
	FROM contributors WINDOW item AS (PARTITION BY id)
)
UPDATE shelf_items item SET contributions = aggregated.contributions
FROM (
	SELECT id, jsonb_object_agg(profile_id, jsonb_build_object('status', status, 'removed', removed, 'stamps', '{}'::jsonb)) AS contributions
	FROM inferred GROUP BY id
) aggregated
WHERE item.id = aggregated.id;

ALTER TABLE shelf_items DROP contributor_ids, DROP withdrawn_by;

-- For this profile, the manual game from_id was linked to, merged into or copied as to_id.
-- Queued edits, drafts and import records that still have from_id follow it.
CREATE TABLE game_redirects (
	profile_id uuid REFERENCES profiles ON DELETE CASCADE,
	from_id uuid REFERENCES games,
	to_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
	PRIMARY KEY (profile_id, from_id),
	CHECK (from_id <> to_id)
);
CREATE INDEX ON game_redirects (from_id);
CREATE INDEX ON game_redirects (to_id);

INSERT INTO game_redirects
SELECT referrer.id, g.id, g.linked_to_id
FROM games g, LATERAL (
	SELECT id FROM profiles WHERE id = g.created_by
	UNION SELECT member.id FROM profiles maker JOIN profiles member USING (household_id) WHERE maker.id = g.created_by
	UNION SELECT profile_id FROM imported_items WHERE game_id = g.id
) referrer
WHERE g.linked_to_id IS NOT NULL;

UPDATE games target SET barcodes = target.barcodes || linked.codes
FROM (
	SELECT linked_to_id, array_agg(code ORDER BY code) AS codes
	FROM (
		SELECT DISTINCT ON (vote.code) vote.code, g.linked_to_id
		FROM barcode_votes vote JOIN games g ON g.id = vote.game_id AND g.linked_to_id IS NOT NULL
		WHERE NOT EXISTS (SELECT FROM games WHERE barcodes <> '{}' AND barcodes @> ARRAY[vote.code])
		ORDER BY vote.code, vote.voted_at
	) unassigned
	GROUP BY linked_to_id
) linked
WHERE target.id = linked.linked_to_id;

UPDATE barcode_votes SET game_id = g.linked_to_id FROM games g WHERE g.id = game_id AND g.linked_to_id IS NOT NULL;
UPDATE rulebooks SET game_id = g.linked_to_id FROM games g WHERE g.id = game_id AND g.linked_to_id IS NOT NULL;
UPDATE rules_questions SET game_id = g.linked_to_id FROM games g WHERE g.id = game_id AND g.linked_to_id IS NOT NULL;
UPDATE games SET created_by = NULL WHERE linked_to_id IS NOT NULL;
ALTER TABLE games DROP linked_to_id;

CREATE INDEX plays_by_expansion ON plays USING gin (expansion_ids) WHERE expansion_ids <> '{}';
`;
