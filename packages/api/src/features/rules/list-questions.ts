import type { Profile } from "@lidlift/core/profile/schemas";
import type { RulesQuestion } from "@lidlift/core/rules/schemas";
import type { Database } from "@lidlift/db/database";
import { ABOUT_GAME, IS_OF_GAME, JOIN_GAME } from "./about-game";
import { listRulebooks } from "./find-rulebooks";

const LATEST_OF_ONE_GAME = 50;
const LATEST_OF_ALL_GAMES = 10;

export async function listQuestions(
	db: Database,
	viewer: Profile,
	gameId: string | undefined,
): Promise<RulesQuestion[]> {
	const readable = await listRulebooks(db, viewer, { gameId });
	return db.query<RulesQuestion>(
		`SELECT r.id, r.profile_id AS "profileId", r.rulebook_id AS "rulebookId", r.question, r.answer,
			r.cited_pages AS "citedPages", r.created_at AS "createdAt", ${ABOUT_GAME},
			ARRAY(
				SELECT found || jsonb_build_object('page', c.page, 'heading', c.heading, 'text', c.text)
				FROM jsonb_array_elements(r.passages) WITH ORDINALITY AS each (found, rank)
				JOIN rulebook_chunks c ON c.rulebook_id = r.rulebook_id AND c.position = (found->'position')::integer
				WHERE c.rulebook_id = ANY($readable) ORDER BY rank
			) AS passages
		FROM rules_questions r ${JOIN_GAME}
		WHERE r.profile_id = $viewerId AND ${IS_OF_GAME}
		ORDER BY r.created_at DESC LIMIT $limit`,
		{
			viewerId: viewer.id,
			gameId: gameId ?? null,
			readable: readable.map(({ id }) => id),
			limit: gameId ? LATEST_OF_ONE_GAME : LATEST_OF_ALL_GAMES,
		},
	);
}
