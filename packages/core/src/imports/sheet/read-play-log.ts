import { difference } from "es-toolkit";
import type { CsvRow } from "../../csv/read-table";
import { guestKey } from "../../guests/guest-index";
import { filterLazily, takeLazily } from "../../iterables";
import type { ImportBatch, SourceGame, SourcePlay } from "../batch";
import { excerpt } from "../excerpt";
import type { MappingChoices, NumberMeaning } from "../mapping-schemas";
import { guessMe, UNKNOWN_PLAYER, type Importer } from "../people";
import type { ImportProblem } from "../preview-schemas";
import { fillDown, findFillableColumns } from "./fill-down";
import { findLayoutProblem } from "./find-layout-problem";
import { findSummaryRows } from "./find-summary-rows";
import { groupPlayRows } from "./group-play-rows";
import { mentionsScore } from "./headings";
import { hasNumberedPlayers } from "./layouts/unnamed-scores";
import { namesOnlyWinners } from "./layouts/winner-and-loser";
import type { PlayRows } from "./participants";
import { PlayReader } from "./play-reader";
import { RowReader } from "./row-reader";
import { createRowSkip, NO_NAME } from "./select-data-rows";
import { isScoringRule } from "./settle-result";
import { surveyLog, type LogSurvey } from "./survey-log";
import { findUncertainWinners } from "./uncertain-winners";

export interface SheetOptions {
	/** To guess which player they are. */
	importer?: Importer;
	/** The game that the mapping's `gameId` refers to. */
	game?: SourceGame;
}

export interface SheetContents {
	batches: Iterable<ImportBatch>;
	playerNames: string[];
	uncertainWinners: string[];
	gamesWithoutRule: string[];
	/** The first plays under each possible meaning of the players' numbers. */
	readings: { numbers: NumberMeaning; plays: SourcePlay[] }[];
	problem: ImportProblem | null;
}

const EXAMPLE_PLAY_COUNT = 2;
const MAX_LISTED_GAMES = 200;
const UNCHOSEN_GAME: SourceGame = { name: "Which game?" };
const NUMBER_REMARKS = {
	ranks:
		"The players' numbers are read as finishing positions, so 1 is the winner.",
	wins: "The players' numbers are read as 1 for a win and 0 for a loss.",
};
const UNGROUPED_REMARK =
	"This file has no dates or play numbers, so a play ends at an empty row or where a name repeats. Add a column of play numbers if that is wrong.";
const FILLED_REMARK = "A blank date or game is read as the one above it.";
const NOT_A_PLAY = "Not a play";

function describeUncertainWinners(names: string[]): ImportProblem {
	return {
		code: "ambiguous_winners",
		message: `The winner column has words that may not be people: ${excerpt(names.join(", "), 200)}. Choose which of them are.`,
	};
}

function describeAmbiguousNumbers([
	alternative,
]: NumberMeaning[]): ImportProblem {
	const meaning =
		alternative === "wins"
			? "marks for a win or a loss"
			: "finishing positions";
	return {
		code: "ambiguous_numbers",
		message: `The players' numbers could be scores or ${meaning}. Choose which they are.`,
	};
}

/** True if some result belongs to the importer, or the importer may be among the winners under a name. */
function dependsOnMe(
	reader: RowReader,
	playReader: PlayReader,
	survey: LogSurvey,
): boolean {
	if (survey.playerNames.length === 0) return false;
	if (playReader.isMeImplicit)
		return reader.has("winner") && survey.verdictOnlyPlays.size === 0;
	return [...survey.verdictOnlyPlays.values()].some(
		({ rows: [row] }) =>
			playReader.namesOnlyWinners ||
			playReader.findKnownRule(row) !== "cooperative",
	);
}

function isPlay(
	reader: RowReader,
	{ rows: [row], participants, results, unassigned }: PlayRows,
): boolean {
	if (reader.has("name")) return reader.text(row, "name") !== "";
	if (reader.text(row, "date")) return true;
	// Formulas leave zeros and other numbers in unused rows.
	if (participants.length > 0 || reader.has("playerScore"))
		return (
			reader.has("player") || participants.some(({ score }) => score !== "0")
		);
	const hasNumbers = unassigned.length > 0 || reader.text(row, "score") !== "";
	return results.length > 0 || (hasNumbers && !reader.has("player"));
}

/** Completes `reader.mapping` with guesses for the options of a play log that `choices` omits. */
export function readPlayLog(
	reader: RowReader,
	sourceRows: Iterable<CsvRow>,
	choices: MappingChoices,
	{ importer, game = UNCHOSEN_GAME }: SheetOptions,
): SheetContents {
	const { mapping } = reader;
	const summaryRows = findSummaryRows(reader, sourceRows);
	const playRows = filterLazily(
		sourceRows,
		({ number }) => !summaryRows.has(number),
	);
	const fillable = findFillableColumns(reader, playRows);
	if (fillable.indexes.length > 0)
		mapping.fillsBlanks = choices.fillsBlanks ?? fillable.isLikely;
	const rows = fillDown(
		reader,
		playRows,
		mapping.fillsBlanks ? fillable.indexes : [],
	);

	const unknownWinners = findUncertainWinners(reader, rows, game.name);
	const myName =
		importer && choices.me === undefined
			? guessMe(unknownWinners, importer)
			: choices.me;
	const uncertainWinners = unknownWinners.filter((name) => name !== myName);
	if (uncertainWinners.length === 0) mapping.confirmedWinners ??= [];
	const nonPeople = difference(
		uncertainWinners,
		mapping.confirmedWinners ?? [],
	);
	const drafts = groupPlayRows(reader, rows, new Set(nonPeople.map(guestKey)));
	const plays = filterLazily(drafts, (draft) => isPlay(reader, draft));

	const isUngrouped = !reader.has("date") && !reader.has("playId");
	const survey = surveyLog(reader, plays);
	const hasScoreHeading = [
		...reader.headings("score"),
		...reader.headings("playerScore"),
	].some(mentionsScore);
	const { guess, candidates } = survey.numbers.guessMeaning(hasScoreHeading);
	mapping.numbers ??= guess;
	if (importer && choices.me === undefined)
		mapping.me = guessMe(
			[...survey.playerNames, ...survey.unmatchedWinners],
			importer,
		);
	if (
		mapping.me !== null &&
		namesOnlyWinners(reader) &&
		!hasNumberedPlayers(reader)
	)
		// A log with a player count, such as NemeStats' export, is a whole group's.
		mapping.isMeInEveryPlay =
			choices.isMeInEveryPlay ??
			(!reader.has("players") || survey.playerNames.length === 0);
	const playReader = new PlayReader(reader, survey, game);

	function* readBatches(): Generator<ImportBatch> {
		let hasJoinedRows = false;
		for (const draft of drafts) {
			hasJoinedRows ||= draft.rows.length > 1;
			const reason = reader.has("name") ? NO_NAME : NOT_A_PLAY;
			yield isPlay(reader, draft)
				? playReader.readBatch(draft)
				: { skipped: [createRowSkip(draft.rows[0], reason)] };
		}
		const remarks = playReader.listRemarks();
		if (mapping.numbers && mapping.numbers !== "scores")
			remarks.push(NUMBER_REMARKS[mapping.numbers]);
		if (hasJoinedRows && isUngrouped) remarks.push(UNGROUPED_REMARK);
		if (mapping.fillsBlanks) remarks.push(FILLED_REMARK);
		const skipped = [...summaryRows.values()].map((row) =>
			createRowSkip(row, NOT_A_PLAY),
		);
		yield { remarks, skipped };
	}

	function readExamples(numbers: NumberMeaning): SourcePlay[] {
		const exampleReader = new PlayReader(
			new RowReader({ ...mapping, numbers }, reader.columns),
			survey,
			game,
		);
		return [...takeLazily(plays, EXAMPLE_PLAY_COUNT)].flatMap(
			(draft) => exampleReader.readBatch(draft).plays?.[0] ?? [],
		);
	}

	function findProblem(): ImportProblem | null {
		const layoutProblem = findLayoutProblem(reader, survey, game, choices);
		if (layoutProblem) return layoutProblem;
		if (mapping.confirmedWinners === null)
			return describeUncertainWinners(uncertainWinners);
		if (mapping.numbers === null) return describeAmbiguousNumbers(candidates);
		const isMeUnknown = mapping.me === null && choices.me === undefined;
		return isMeUnknown && dependsOnMe(reader, playReader, survey)
			? UNKNOWN_PLAYER
			: null;
	}

	const scoreOnlyPlays =
		mapping.numbers === "scores" ? [...survey.scoreOnlyPlays.values()] : [];
	return {
		batches: readBatches(),
		playerNames: survey.playerNames,
		uncertainWinners,
		gamesWithoutRule: scoreOnlyPlays
			.flatMap(({ rows: [row] }) =>
				isScoringRule(playReader.findKnownRule(row))
					? []
					: playReader.readGame(row),
			)
			.flatMap((one) => (one === UNCHOSEN_GAME ? [] : one.name))
			.slice(0, MAX_LISTED_GAMES),
		readings: candidates.map((numbers) => ({
			numbers,
			plays: readExamples(numbers),
		})),
		problem: findProblem(),
	};
}
