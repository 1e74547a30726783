import type {
	CorrectionDescription,
	FieldChange,
} from "@lidlift/core/imports/correction-schemas";
import { excerpt } from "@lidlift/core/imports/excerpt";
import type { Participant, Play, PlayRule } from "@lidlift/core/plays/schemas";
import { PLAIN_SCORE, scoreIn } from "@lidlift/core/plays/scores";

type Value = FieldChange["before"];

const MAX_LISTED_CHANGES = 30;
const MAX_TEXT_LENGTH = 200;
/** The characters before the first difference that a shortened text keeps. */
const CONTEXT_LENGTH = 40;

const RULE_LABELS: Record<PlayRule, string> = {
	highest: "Highest wins",
	lowest: "Lowest wins",
	cooperative: "Co-operative",
	noPoints: "No points",
};

function getName({ guestName }: Participant): string {
	return guestName ?? "You";
}

function joinValues(values: string[]): Value {
	return values.toSorted().join(", ") || null;
}

function joinNames(
	play: Play,
	isIncluded: (participant: Participant) => boolean = () => true,
): Value {
	return joinValues(play.participants.filter(isIncluded).map(getName));
}

function listChanges<Item>(
	before: Item,
	after: Item,
	getters: [label: string, getValue: (item: Item) => Value][],
): FieldChange[] {
	return getters
		.map(([label, getValue]) => ({
			label,
			before: getValue(before),
			after: getValue(after),
		}))
		.filter((change) => change.before !== change.after);
}

function listParticipantChanges(
	before: Participant | undefined,
	after: Participant,
): FieldChange[] {
	const owner = after.guestName === null ? "Your" : `${after.guestName}'s`;
	const categories = Object.keys({
		...before?.categoryScores,
		...after.categoryScores,
	}).filter((category) => category !== PLAIN_SCORE);
	return [
		...listChanges(before, after, [
			[`${owner} score`, (player) => player?.total ?? null],
			[`${owner} rank`, (player) => player?.rank ?? null],
			[`${owner} team`, (player) => player?.team ?? null],
			[`${owner} role`, (player) => player?.role ?? null],
			[`${owner} turn order`, (player) => player?.turnOrder ?? null],
		]),
		...listChanges(
			before?.categoryScores ?? {},
			after.categoryScores,
			categories.map((category) => [
				`${owner} score for ${category}`,
				(scores) => scoreIn(scores, category),
			]),
		),
	];
}

/** The differences that a user can see between two versions of a play in which no friend is tagged. */
export function listPlayChanges(
	before: Play,
	after: Play,
	getGameName: (id: string) => string,
): FieldChange[] {
	return [
		...listChanges(before, after, [["Date", (play) => play.playedOn]]).map(
			(change) => ({ ...change, isDate: true }),
		),
		...listChanges(before, after, [
			["Game", (play) => getGameName(play.gameId)],
			["Players", (play) => joinNames(play)],
		]),
		...after.participants.flatMap((participant) =>
			listParticipantChanges(
				before.participants.find(({ id }) => id === participant.id),
				participant,
			),
		),
		...listChanges(before, after, [
			[
				"Winner",
				(play) =>
					play.nobodyWon
						? "Nobody"
						: joinNames(play, ({ isWinner }) => isWinner),
			],
			["Scoring", (play) => RULE_LABELS[play.rule]],
			["Finished", (play) => (play.unfinished ? "No" : "Yes")],
			[
				"Start player",
				(play) => joinNames(play, ({ isStartPlayer }) => isStartPlayer),
			],
			[
				"New to the game",
				(play) => joinNames(play, ({ isNewPlayer }) => isNewPlayer),
			],
			["Minutes", (play) => play.durationMin],
			["Place", (play) => play.place],
			["Variant", (play) => play.variant],
			["Tags", (play) => joinValues(play.tags)],
			["Expansions", (play) => joinValues(play.expansionIds.map(getGameName))],
			["Notes", (play) => play.notes],
		]),
	];
}

/** Long texts start shortly before their first difference, so that it is visible. */
function truncateChange(change: FieldChange): FieldChange {
	const [before, after] = [
		[...String(change.before)],
		[...String(change.after)],
	];
	const differenceIndex = [...before, null].findIndex(
		(character, index) => character !== after[index],
	);
	const isLong = Math.max(before.length, after.length) > MAX_TEXT_LENGTH;
	const startIndex = isLong ? Math.max(0, differenceIndex - CONTEXT_LENGTH) : 0;
	const truncateValue = (value: Value): Value =>
		typeof value === "string"
			? (startIndex > 0 ? "…" : "") +
				excerpt([...value].slice(startIndex).join(""), MAX_TEXT_LENGTH)
			: value;
	return {
		...change,
		before: truncateValue(change.before),
		after: truncateValue(change.after),
	};
}

/** Bounds the size of a correction in a response. */
export function truncateChanges(
	changes: FieldChange[],
): Pick<CorrectionDescription, "changes" | "changeCount"> {
	return {
		changes: changes.slice(0, MAX_LISTED_CHANGES).map(truncateChange),
		changeCount: changes.length,
	};
}
