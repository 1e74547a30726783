import { parseWhole } from "../../csv/number-cells";
import { normalizeScoreCell } from "../../csv/score-cells";
import { parseFlag } from "../../csv/word-cells";
import { getPlayDetails } from "../../plays/fields";
import type { ImportBatch, SourcePlay } from "../batch";
import type { Field } from "../mapping-schemas";
import type { PlayRows } from "./group-play-rows";
import { readWinners, settleResult } from "./read-result";
import { seatNamed, takeSeat } from "./read-row-seats";
import type { RowReader } from "./row-reader";

const MAX_QUANTITY = 1_000;

function readPlay(reader: RowReader, rows: PlayRows): SourcePlay {
	const [{ row }] = rows;
	const getDistinctTexts = (field: Field) =>
		[...new Set(rows.map((playRow) => reader.text(playRow.row, field)))].filter(
			Boolean,
		);
	const seats = rows.flatMap((playRow) => playRow.seats);
	const looseScores = rows.flatMap((playRow) => playRow.looseScores);
	const verdict = readWinners(reader, rows, seats);

	// The importer is an implicit player in a log that names only opponents, only winners or nobody.
	const myName = reader.mapping.me ?? "Me";
	const hasNoPlayers = seats.length === 0;
	const myScore =
		reader.text(row, "myScore") ||
		(hasNoPlayers && looseScores.length === 1 ? looseScores.pop() : "");
	const namesOnlyWinners =
		reader.mapping.me !== null &&
		!reader.has("player") &&
		!reader.has("playerScore");
	const me =
		myScore ||
		namesOnlyWinners ||
		reader.has("opponent") ||
		(hasNoPlayers && verdict)
			? takeSeat(seats, { who: "me", name: myName, score: myScore })
			: seatNamed(seats, myName);
	if (me) me.who = "me";
	for (const seat of seats) seat.score &&= normalizeScoreCell(seat.score);

	const result = settleResult(seats, verdict, reader.has("opponent"));
	const winners = seats.filter((seat) => seat.isWinner);
	for (const winner of winners)
		winner.score ||= normalizeScoreCell(reader.text(row, "winnerScore"));
	if (winners.length === 0)
		looseScores.push(...getDistinctTexts("winnerScore"));

	const playedOn = reader.day(row, "date");
	const notes = [
		...getDistinctTexts("note"),
		...looseScores.map((scores) => `Score: ${scores}`),
		...(playedOn
			? []
			: getDistinctTexts("date").map((date) => `Date: ${date}`)),
	];
	return {
		keys: [],
		game: {
			name: reader.text(row, "name"),
			externalId: reader.externalId(row),
		},
		playedOn,
		durationMin: reader.minutes(row),
		place: getDistinctTexts("place")[0],
		notes: notes.join("\n"),
		unfinished: reader.value(row, "unfinished", parseFlag) ?? false,
		seats,
		...result,
	};
}

/** The play of one group of rows, with a copy without results for each further unit of its quantity. */
export function readPlayRows(reader: RowReader, rows: PlayRows): ImportBatch {
	const play = readPlay(reader, rows);
	const quantity = reader.value(rows[0].row, "quantity", parseWhole) ?? 1;
	if (quantity < 1 || quantity > MAX_QUANTITY) {
		const reason =
			quantity < 1 ? "Its quantity is 0" : "Its quantity is over 1,000";
		return { skipped: [{ name: play.game.name, reason }] };
	}
	const plays = [play];
	while (plays.length < quantity)
		plays.push({
			...play,
			seats: play.seats.map(({ who, name, team }) => ({ who, name, team })),
			...getPlayDetails({
				place: play.place,
				rule: play.rule,
				unfinished: play.unfinished,
				categories: play.categories,
			}),
		});
	return { plays };
}
