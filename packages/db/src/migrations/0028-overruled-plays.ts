/** Stores core's `isOverruled`, because PostgreSQL builds the JSON of GET /plays. */
export const overruledPlays = `
ALTER TABLE plays ADD is_overruled boolean NOT NULL DEFAULT false;

WITH side AS (
	SELECT play_id, bool_or(is_winner) AS has_won, sum(total::numeric) * CASE rule WHEN 'lowest' THEN -1 ELSE 1 END AS score
	FROM plays p JOIN play_participants participant ON participant.play_id = p.id
	WHERE rule IN ('highest', 'lowest') AND NOT unfinished AND NOT nobody_won
	GROUP BY play_id, rule, coalesce(lower(team), participant.id::text)
), compared AS (
	SELECT *, max(score) OVER (PARTITION BY play_id) AS best_score FROM side
)
UPDATE plays SET is_overruled = true
WHERE id IN (SELECT play_id FROM compared WHERE has_won AND score IS DISTINCT FROM best_score);
`;
