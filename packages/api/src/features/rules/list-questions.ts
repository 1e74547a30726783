import type { Profile } from "@lidlift/core/profile/schemas";
import type { Passage, RulesQuestion } from "@lidlift/core/rules/schemas";
import type { Database } from "@lidlift/db/database";
import { buildGameFilter, INCLUDE_GAME, readPassageTexts } from "./repository";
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
	const textsByRulebookId = new Map<string | null, Omit<Passage, "marks">[]>();
	for (const { id: rulebookId } of await listRulebooks(db, viewer, {
		gameId,
	})) {
		const position = questions
			.filter((question) => question.rulebookId === rulebookId)
			.flatMap(({ passages }) => passages.map((passage) => passage.position));
		if (position.length > 0)
			textsByRulebookId.set(
				rulebookId,
				await readPassageTexts(db, { rulebookId, position }),
			);
	}
	return questions.map((question) => ({
		...question,
		createdAt: question.createdAt.toISOString(),
		passages: question.passages.flatMap(({ position, marks }) => {
			const text = textsByRulebookId
				.get(question.rulebookId)
				?.find((passage) => passage.position === position);
			return text ? { ...text, marks } : [];
		}),
	}));
}
