import { renameSheetRow } from "@lidlift/core/plays/category-renames";
import {
	deriveResult,
	getResultChoice,
	transferChoice,
} from "@lidlift/core/plays/derive-result";
import type { PlayChange } from "@lidlift/core/plays/play-records";
import type { Participant, ScoreChanges } from "@lidlift/core/plays/schemas";
import {
	PLAIN_SCORE,
	scoreIn,
	type CategoryScores,
} from "@lidlift/core/plays/scores";
import { pickChangedFields } from "../pick-changed-fields";
import { findRenamedCategories } from "./find-renamed-categories";
import type { EnteredPlay } from "./read-play";

/** These order the players, so a change is sent for all of them: a mix of two devices' orders would be neither. */
const ORDER_FIELDS = ["rank", "turnOrder", "isStartPlayer"] as const;

/** A typed total and the sheet's rows exclude each other. If two devices each entered one, they must not be added up. */
function listExcludedCategories(
	scores: CategoryScores,
	sheetRows: string[],
): string[] {
	if (sheetRows.includes(PLAIN_SCORE)) return [];
	const candidates =
		scoreIn(scores, PLAIN_SCORE) === null ? [PLAIN_SCORE] : sheetRows;
	return candidates.filter((category) => scoreIn(scores, category) === null);
}

function getScoreChanges(
	before: CategoryScores,
	after: CategoryScores,
	sheetRows: string[],
): ScoreChanges | undefined {
	const changes = Object.keys({ ...before, ...after })
		.filter(
			(category) => scoreIn(before, category) !== scoreIn(after, category),
		)
		.map((category) => [category, scoreIn(after, category)] as const);
	if (changes.length === 0) return undefined;
	const removals = listExcludedCategories(after, sheetRows).map(
		(category) => [category, null] as const,
	);
	return Object.fromEntries([...removals, ...changes]);
}

function changedSeats(
	{ participants: before, categories }: EnteredPlay,
	after: Participant[],
): NonNullable<PlayChange["participants"]> {
	const earlierById = new Map(before.map((seat) => [seat.id, seat]));
	const changedOrderFields = ORDER_FIELDS.filter((field) =>
		after.some(
			(seat) =>
				(seat[field] || null) !== (earlierById.get(seat.id)?.[field] || null),
		),
	);
	return after.flatMap(({ total, isWinner, categoryScores, ...seat }) => {
		const earlier = earlierById.get(seat.id);
		if (!earlier) return { ...seat, categoryScores };
		const scoreChanges = getScoreChanges(
			earlier.categoryScores,
			categoryScores,
			categories,
		);
		const changed = {
			...pickChangedFields(earlier, seat),
			...Object.fromEntries(
				changedOrderFields.map((field) => [field, seat[field]]),
			),
			...(scoreChanges && { scoreChanges }),
		};
		return Object.keys(changed).length > 0 ? { ...changed, id: seat.id } : [];
	});
}

/** Undefined if the new winners follow from the other changes, so that they are derived from the merged play. */
function getResultChange(
	before: EnteredPlay,
	after: EnteredPlay,
): PlayChange["result"] {
	const derived = deriveResult(
		after,
		transferChoice(
			getResultChoice(before),
			before.participants,
			after.participants,
		),
	);
	const isDerived =
		derived.nobodyWon === after.nobodyWon &&
		derived.participants.every(
			({ isWinner }, index) => isWinner === after.participants[index]?.isWinner,
		);
	return isDerived ? undefined : getResultChoice(after);
}

/** Only what the person changed, so that an edit overwrites nothing that another device wrote meanwhile. */
export function changedFields(
	before: EnteredPlay,
	after: EnteredPlay,
): PlayChange {
	const {
		participants: _seats,
		nobodyWon,
		playedOn,
		...fields
	} = pickChangedFields(before, after);
	const renamedCategories = findRenamedCategories(before, after);
	const participants = changedSeats(
		renamedCategories.reduce(renameSheetRow, before),
		after.participants,
	);
	const removedParticipantIds = before.participants
		.map((seat) => seat.id)
		.filter((id) => !after.participants.some((seat) => seat.id === id));
	const result = getResultChange(before, after);
	return {
		...fields,
		...(playedOn && { playedOn }),
		...(result && { result }),
		...(fields.categories && { previousCategories: before.categories }),
		...(renamedCategories.length > 0 && { renamedCategories }),
		...(participants.length > 0 && { participants }),
		...(removedParticipantIds.length > 0 && { removedParticipantIds }),
	};
}
