import type {
	FieldTimestamps,
	TimestampTracker,
} from "../edits/field-timestamps";
import { getScoreField } from "./participant-records";
import type { PlayChange } from "./play-records";
import type { Play } from "./schemas";

type ScoreSheet = Pick<Play, "categories" | "participants">;

/** Followed by `[from, to]` as JSON. A play's timestamps keep its renames, for edits that were made without them. */
const RENAME_FIELD_PREFIX = "renamedCategory:";

function mapCategories<Score>(
	scores: Record<string, Score>,
	mapName: (name: string) => string,
): Record<string, Score> {
	return Object.fromEntries(
		Object.entries(scores).map(([name, score]) => [mapName(name), score]),
	);
}

/** Returns `sheet` with the row `from` and its scores under the name `to`. */
export function renameSheetRow<Sheet extends ScoreSheet>(
	sheet: Sheet,
	{ from, to }: { from: string; to: string },
): Sheet {
	const mapName = (name: string) => (name === from ? to : name);
	return {
		...sheet,
		categories: sheet.categories.map(mapName),
		participants: sheet.participants.map((participant) => ({
			...participant,
			categoryScores: mapCategories(participant.categoryScores, mapName),
		})),
	};
}

/** Maps each former name of a row to the row's name in `categories`. */
function indexFormerNames(
	categories: string[],
	stamps: FieldTimestamps,
): Map<string, string> {
	return new Map(
		Object.keys(stamps)
			.filter((field) => field.startsWith(RENAME_FIELD_PREFIX))
			.map(
				(field) =>
					JSON.parse(field.slice(RENAME_FIELD_PREFIX.length)) as [
						string,
						string,
					],
			)
			.filter(
				([from, to]) => !categories.includes(from) && categories.includes(to),
			),
	);
}

/** Renames rows with their scores and timestamps. Skips a row that is gone, and a name that another row has. */
export function applyCategoryRenames(
	stored: Play,
	{ renamedCategories = [] }: PlayChange,
	timestamps: TimestampTracker,
): Play {
	let play = stored;
	for (const { from: requestedName, to } of renamedCategories) {
		const formerNames = indexFormerNames(play.categories, timestamps.stamps);
		const from = formerNames.get(requestedName) ?? requestedName;
		if (!play.categories.includes(from) || play.categories.includes(to))
			continue;

		play = renameSheetRow(play, { from, to });
		for (const [formerName, name] of [...formerNames, [from, from]])
			if (name === from)
				timestamps.claim(
					RENAME_FIELD_PREFIX + JSON.stringify([formerName, to]),
				);
		for (const { id } of play.participants)
			timestamps.stamps[getScoreField(id, to)] =
				timestamps.stamps[getScoreField(id, from)] ?? 0;
	}
	return play;
}

/** Returns `change` with the current names of the rows that were renamed since its device last saw `play`. */
export function updateCategoryNames(
	change: PlayChange,
	play: Play,
	stamps: FieldTimestamps,
): PlayChange {
	const formerNames = indexFormerNames(play.categories, stamps);
	if (formerNames.size === 0) return change;

	function getCurrentName(name: string): string {
		const isAddedRow =
			change.categories?.includes(name) &&
			!change.previousCategories?.includes(name);
		return isAddedRow ? name : (formerNames.get(name) ?? name);
	}
	return {
		...change,
		categories: change.categories?.map(getCurrentName),
		participants: change.participants?.map(
			({ categoryScores, scoreChanges, ...fields }) => ({
				...fields,
				categoryScores:
					categoryScores && mapCategories(categoryScores, getCurrentName),
				scoreChanges:
					scoreChanges && mapCategories(scoreChanges, getCurrentName),
			}),
		),
	};
}
