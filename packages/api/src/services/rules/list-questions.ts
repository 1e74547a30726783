import type { Profile } from "@lidlift/core/shapes/profile";
import type { RulesQuestion } from "@lidlift/core/shapes/rules";
import type { Database } from "@lidlift/db/database";
import { ABOUT_GAME, IS_OF_GAME, JOIN_GAME } from "./about-game";
import { listRulebooks } from "./find-rulebooks";
import { markWords } from "./search/mark-words";

const LATEST_OF_ONE_GAME = 50;
const LATEST_OF_ALL_GAMES = 10;

export async function listQuestions(
	db: Database,
	viewer: Profile,
	gameId: string | undefined,
): Promise<RulesQuestion[]> {
	const readable = await listRulebooks(db, viewer, { gameId });
	const questions = await db.query<RulesQuestion>(
		`SELECT r.id, r.profile_id AS "profileId", r.rulebook_id AS "rulebookId", r.question, r.answer,
			r.cited_pages AS "citedPages", r.created_at AS "createdAt", ${ABOUT_GAME},
			ARRAY(
				SELECT json_build_object('position', position, 'page', page, 'heading', heading, 'text', text)
				FROM rulebook_chunks c
				WHERE c.rulebook_id = r.rulebook_id AND c.rulebook_id = ANY($readable) AND position = ANY(r.chunk_positions)
				ORDER BY array_position(r.chunk_positions, position)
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
	return questions.map((asked) => ({
		...asked,
		passages: markWords(asked.question, asked.passages),
	}));
}
