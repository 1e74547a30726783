import type { Profile } from "@lidlift/core/profile/schemas";
import type { RulesQuestion } from "@lidlift/core/rules/schemas";
import type { Database } from "@lidlift/db/database";
import { getChunkKey, readReferencedChunks, toPassage } from "./passages";
import { buildGameFilter, INCLUDE_GAME } from "./repository";
import { listRulebooks } from "./rulebooks";

const LATEST_OF_ONE_GAME = 50;
const LATEST_OF_ALL_GAMES = 10;

export async function listQuestions(
	db: Database,
	viewer: Profile,
	gameId: string | undefined,
): Promise<RulesQuestion[]> {
	const questions = await db.models.RulesQuestion.findAll({
		where: {
			profileId: viewer.id,
			...(await buildGameFilter(db, viewer.id, gameId)),
		},
		include: INCLUDE_GAME,
		order: [["createdAt", "DESC"]],
		limit: gameId ? LATEST_OF_ONE_GAME : LATEST_OF_ALL_GAMES,
		raw: true,
		nest: true,
	});

	// A question stores no passage text, which is returned only while the viewer can read the rulebook.
	const chunksByKey = await readReferencedChunks(
		db,
		await listRulebooks(db, viewer, {}),
		questions.flatMap(({ passages }) => passages),
	);
	return questions.map((question) => ({
		...question,
		createdAt: question.createdAt.toISOString(),
		passages: question.passages.flatMap((citation) => {
			const chunk = chunksByKey.get(getChunkKey(citation));
			return chunk ? toPassage(chunk, citation) : [];
		}),
	}));
}
