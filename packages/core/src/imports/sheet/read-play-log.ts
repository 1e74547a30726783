import type { CsvRow } from "../../csv/read-table";
import { filterLazily, takeLazily } from "../../iterables";
import { findReadySheet } from "../../score-sheets/find-ready-sheet";
import type { ImportBatch, SourceGame, SourcePlay } from "../batch";
import type { MappingChoices, NumberMeaning } from "../mapping-schemas";
import { guessMe, UNKNOWN_PLAYER, type Importer } from "../people";
import type { ImportProblem } from "../preview-schemas";
import { groupPlayRows, type PlayRows } from "./group-play-rows";
import { mentionsScore } from "./headings";
import { namesOnlyWinners } from "./layouts/winner-and-loser";
import { PlayReader } from "./play-reader";
import { RowReader } from "./row-reader";
import { createRowSkip, isTotal, NO_NAME } from "./select-data-rows";
import { surveyLog, type LogSurvey } from "./survey-log";

export interface SheetOptions {
	/** To guess which player they are. */
	importer?: Importer;
	/** The game that the mapping's `gameId` refers to. */
	game?: SourceGame;
}

export interface SheetContents {
	batches: Iterable<ImportBatch>;
	playerNames: string[];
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

const AMBIGUOUS_PLAYS: ImportProblem = {
	code: "ambiguous_plays",
	message:
		'Nothing in this file shows where one play ends and the next begins. Add a "Play number" column, or an empty row between plays, and choose the file again.',
};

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

/** Completes `reader.mapping` with guesses for `me` and `numbers`, unless `choices` has them. */
export function readPlayLog(
	reader: RowReader,
	rows: Iterable<CsvRow>,
	choices: MappingChoices,
	{ importer, game = UNCHOSEN_GAME }: SheetOptions,
): SheetContents {
	const { mapping } = reader;
	const drafts = groupPlayRows(reader, rows);
	const isPlay = ({
		rows: [row],
		participants,
		results,
		unassigned,
	}: PlayRows): boolean =>
		!isTotal(row) &&
		(reader.has("name")
			? reader.text(row, "name") !== ""
			: participants.length + results.length > 0 ||
				// Formulas leave numbers in the unused rows of a list of players.
				(unassigned.length > 0 && !reader.has("player")) ||
				reader.text(row, "date") !== "");
	const plays = filterLazily(drafts, isPlay);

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
	// A log with a player count, such as NemeStats' export, is a whole group's.
	if (mapping.me !== null && namesOnlyWinners(reader))
		mapping.isMeInEveryPlay =
			choices.isMeInEveryPlay ??
			(!reader.has("players") || survey.playerNames.length === 0);
	const playReader = new PlayReader(reader, survey, game);

	function* readBatches(): Generator<ImportBatch> {
		let hasJoinedRows = false;
		for (const draft of drafts) {
			hasJoinedRows ||= draft.rows.length > 1;
			const reason =
				reader.has("name") && !isTotal(draft.rows[0]) ? NO_NAME : "Not a play";
			yield isPlay(draft)
				? playReader.readBatch(draft)
				: { skipped: [createRowSkip(draft.rows[0], reason)] };
		}
		const remarks = playReader.listRemarks();
		if (mapping.numbers && mapping.numbers !== "scores")
			remarks.push(NUMBER_REMARKS[mapping.numbers]);
		if (hasJoinedRows && isUngrouped) remarks.push(UNGROUPED_REMARK);
		yield { remarks };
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
		const isCompetitive =
			!reader.has("name") && findReadySheet(game)?.rule !== "cooperative";
		if (isUngrouped && isCompetitive && survey.hasGroupWithoutWinner)
			return AMBIGUOUS_PLAYS;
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
		gamesWithoutRule: scoreOnlyPlays
			.flatMap(({ rows: [row] }) =>
				playReader.findKnownRule(row) ? [] : playReader.readGame(row),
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
