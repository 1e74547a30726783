import { parseWhole } from "../../csv/number-cells";
import type { CsvRow } from "../../csv/read-table";
import { normalizeScoreCell } from "../../csv/score-cells";
import { parseFlag } from "../../csv/word-cells";
import { getPlayDetails } from "../../plays/fields";
import type { PlayRule } from "../../plays/schemas";
import { findReadySheet } from "../../score-sheets/find-ready-sheet";
import type { ImportBatch, SourceGame, SourcePlay } from "../batch";
import { excerpt } from "../excerpt";
import { DEFAULT_OWN_NAME, PeopleResolver } from "../people";
import { describeAssumptions, type Assumptions } from "./assumptions";
import { assignValues } from "./layouts/assign-values";
import {
	applyFirstSideResult,
	hasSideResults,
} from "./layouts/first-side-result";
import { namesPartners, OWN_TEAM } from "./layouts/player-slots";
import {
	dropPartialCategories,
	ScoreCategories,
} from "./layouts/score-categories";
import {
	assignScoresByResult,
	hasNumberedPlayers,
	hasUnnamedScores,
	readUnnamedScores,
} from "./layouts/unnamed-scores";
import {
	addUnnamedPlayers,
	addWinnerAndLoser,
	namesOnlyWinners,
} from "./layouts/winner-and-loser";
import { upsertParticipant, type PlayRows } from "./participants";
import { isPersonField } from "./person-headings";
import { applyNumberMeaning } from "./player-numbers";
import { readPlayTexts } from "./read-play-texts";
import type { RowReader } from "./row-reader";
import {
	isDecidedByScores,
	isScoringRule,
	readStatedResult,
	settleResult,
	type StatedResult,
} from "./settle-result";
import type { LogSurvey } from "./survey-log";

const MAX_QUANTITY = 1_000;

/** Turns the drafts of the layouts into plays: finds the importer, applies the game's rule and settles the result. */
export class PlayReader {
	readonly namesOnlyWinners: boolean;
	/** True if the importer took part in every play without being listed. */
	readonly isMeImplicit: boolean;
	private readonly people: PeopleResolver;
	private readonly myName: string;
	private readonly knownPersonKeys: Set<string>;
	private readonly hasPersonColumns: boolean;
	private readonly listedRulesByGameName = new Map<
		string,
		PlayRule | undefined
	>();
	private readonly categories: ScoreCategories;
	private readonly hasSideResults: boolean;
	private readonly hasUnnamedScores: boolean;
	private readonly assumptions: Assumptions;

	/** `game` is the game of a log that has no name column. */
	constructor(
		private readonly reader: RowReader,
		private readonly survey: LogSurvey,
		private readonly game: SourceGame,
	) {
		const { mapping } = reader;
		this.people = new PeopleResolver(mapping);
		this.categories = new ScoreCategories(reader);
		this.myName = mapping.me ?? DEFAULT_OWN_NAME;
		this.knownPersonKeys = new Set(
			[...survey.playerNames, this.myName].map((name) =>
				this.people.getPersonKey(name),
			),
		);
		this.hasPersonColumns = mapping.columns.some(isPersonField);
		// Within one game, such as rummy, a score of 0 in every play can be real.
		const isZeroAbsence =
			this.hasPersonColumns &&
			survey.numbers.isZeroFilled &&
			survey.highestWinsBalances.size > 1;
		this.assumptions = {
			isZeroAbsence,
			isTurnOrder: survey.numbers.isTurnOrder,
			sideResultCount: 0,
			totalOnlyCount: 0,
			assumedRuleCount: 0,
			unreadResultCount: 0,
			firstUnreadResult: "",
		};
		this.hasSideResults = hasSideResults(reader);
		this.hasUnnamedScores =
			hasUnnamedScores(reader) && !hasNumberedPlayers(reader);
		this.namesOnlyWinners = namesOnlyWinners(reader);
		this.isMeImplicit =
			(reader.has("opponent") && !reader.has("player")) ||
			mapping.isMeInEveryPlay === true ||
			(survey.unmatchedWinners.some(this.isMe) &&
				!survey.playerNames.some(this.isMe));
	}

	/** The rule from the starter list, or else from the log's own stated winners. For a play with scores, those overrule "no points". */
	findKnownRule(row: CsvRow, hasScores = true): PlayRule | undefined {
		const name = this.reader.getGameName(row);
		if (!this.listedRulesByGameName.has(name))
			this.listedRulesByGameName.set(
				name,
				findReadySheet(this.readGame(row))?.rule,
			);
		const listedRule = this.listedRulesByGameName.get(name);
		if (isScoringRule(listedRule) || (listedRule && !hasScores))
			return listedRule;
		const { numbers, highestWinsBalances } = this.survey;
		const balance = numbers.isTurnOrder
			? 0
			: (highestWinsBalances.get(name) ?? 0);
		if (balance === 0) return listedRule;
		return balance < 0 ? "lowest" : "highest";
	}

	readGame(row: CsvRow): SourceGame {
		const { reader } = this;
		return reader.has("name")
			? { name: reader.getGameName(row), externalId: reader.externalId(row) }
			: this.game;
	}

	/** The play of `draft`, with a copy without results for each further unit of its quantity. */
	readBatch(draft: PlayRows): ImportBatch {
		const play = this.readPlay(draft);
		const quantity =
			this.reader.value(draft.rows[0], "quantity", parseWhole) ?? 1;
		if (quantity < 1 || quantity > MAX_QUANTITY) {
			const reason =
				quantity < 1 ? "Its quantity is 0" : "Its quantity is over 1,000";
			return { skipped: [{ name: play.game.name, reason }] };
		}
		const { place, rule, unfinished, variant } = play;
		const plays = [play];
		while (plays.length < quantity)
			plays.push({
				...play,
				participants: play.participants.map(({ who, name, team }) => ({
					who,
					name,
					team,
				})),
				...getPlayDetails({ place, rule, unfinished, variant }),
			});
		return { plays };
	}

	/** What was assumed in the plays read so far. */
	listRemarks(): string[] {
		return describeAssumptions(this.reader, this.assumptions);
	}

	private readonly isMe = (name: string): boolean =>
		this.people.getPersonKey(name) === this.people.getPersonKey(this.myName);

	private readRule(
		{ rows: [row], participants }: PlayRows,
		game: SourceGame,
		{ verdict }: StatedResult,
	): PlayRule | undefined {
		if (this.reader.value(row, "cooperative", parseFlag)) return "cooperative";
		if (this.reader.mapping.lowestWins.includes(game.name)) return "lowest";
		// Where the other rows name their winner, "Won" and "Lost" are the whole table's.
		const isTableVerdict =
			(verdict === "won" || verdict === "lost") &&
			this.namesOnlyWinners &&
			this.survey.playerNames.length > 0;
		if (isTableVerdict) return "cooperative";
		return this.findKnownRule(
			row,
			participants.some(({ score }) => score),
		);
	}

	/** In a person's own column, 0 can mean that they did not play. In a list, ranks may start at 0. */
	private normalizeRanks(draft: PlayRows): void {
		if (this.hasPersonColumns)
			draft.participants = draft.participants.filter(
				({ rank, score, isWinner }) =>
					isWinner ||
					(rank !== 0 && !(this.assumptions.isZeroAbsence && score === "0")),
			);
		const offset =
			!this.hasPersonColumns && this.survey.numbers.isZeroBased ? 1 : 0;
		for (const participant of draft.participants) {
			if (typeof participant.rank !== "number") continue;
			const rank = participant.rank + offset || null;
			Object.assign(
				participant,
				this.survey.numbers.isTurnOrder
					? { rank: null, turnOrder: rank }
					: { rank },
			);
		}
	}

	private markMe(draft: PlayRows, { verdict }: StatedResult): void {
		const { participants } = draft;
		const myScore = this.reader.text(draft.rows[0], "myScore");
		const myRole = this.reader.text(draft.rows[0], "myRole");
		const isDiaryEntry =
			this.survey.playerNames.length === 0 &&
			participants.length === 0 &&
			(verdict !== null || draft.unassigned.length > 0);
		let me = participants.find(({ name }) => this.isMe(name));
		if (myScore || myRole || isDiaryEntry || this.isMeImplicit)
			me ??= upsertParticipant(participants, { who: "me", name: this.myName });
		if (!me) return;
		me.who = "me";
		if (namesPartners(this.reader)) me.team = OWN_TEAM;
		if (myScore) me.score = myScore;
		if (myRole) me.role = myRole;
		// A single rank beside several players is the importer's own, as is everything in a play with no other player.
		const side = [me];
		draft.unassigned = draft.unassigned.filter(({ field, cell }) => {
			const isMine =
				participants.length === 1 || (field === "rank" && /^\w+$/.test(cell));
			return !(
				isMine &&
				!side[0]?.[field] &&
				assignValues(side, field, cell, {})
			);
		});
		if (isDiaryEntry) this.categories.addRow(draft.rows[0], me);
	}

	private readStatedResult(draft: PlayRows, game: SourceGame): StatedResult {
		const { reader } = this;
		const [row] = draft.rows;
		// A winner's cell that names the game itself is a cooperative loss.
		draft.results = draft.results.map((cell) =>
			cell === game.name ? "The game" : cell,
		);
		draft.participants = draft.participants.filter(
			({ name }) => !this.namesOnlyWinners || name !== game.name,
		);
		if (
			this.hasSideResults &&
			this.findKnownRule(row) !== "cooperative" &&
			applyFirstSideResult(reader, draft)
		)
			this.assumptions.sideResultCount += 1;
		const stated = readStatedResult(draft, (name) =>
			this.knownPersonKeys.has(this.people.getPersonKey(name)),
		);
		if (reader.value(row, "unfinished", parseFlag))
			stated.verdict = "unfinished";
		for (const cell of stated.unreadCells) {
			this.assumptions.unreadResultCount += 1;
			this.assumptions.firstUnreadResult ||= `"${excerpt(cell)}" in row ${row.number}`;
		}
		return stated;
	}

	private readPlay(draft: PlayRows): SourcePlay {
		const { reader } = this;
		const [row] = draft.rows;
		const game = this.readGame(row);
		const stated = this.readStatedResult(draft, game);
		applyNumberMeaning(draft.participants, reader.mapping.numbers);
		this.markMe(draft, stated);
		this.normalizeRanks(draft);

		const { participants } = draft;
		const rule = this.readRule(draft, game, stated);
		const hasGame = reader.has("name") || reader.mapping.gameId !== null;
		if (
			hasGame &&
			!isScoringRule(rule) &&
			isDecidedByScores(participants, stated)
		)
			this.assumptions.assumedRuleCount += 1;
		const unnamedScores = this.hasUnnamedScores
			? readUnnamedScores(reader, row)
			: [];
		const impliesOpponent =
			unnamedScores.length === 2 ||
			(this.namesOnlyWinners && stated.verdict === "tie");
		if (participants.length === 1 && impliesOpponent)
			participants.push({ who: "anonymous", name: "" });
		const result = settleResult(participants, stated, rule);
		if (this.namesOnlyWinners && participants.length > 0)
			addUnnamedPlayers(
				reader,
				row,
				participants,
				result.rule === "cooperative",
			);
		addWinnerAndLoser(reader, row, draft);
		assignScoresByResult(draft, unnamedScores, rule);
		for (const participant of participants)
			participant.score &&= normalizeScoreCell(participant.score);
		if (
			(reader.has("category") ||
				participants.some(({ categoryScores }) => categoryScores)) &&
			dropPartialCategories(participants)
		)
			this.assumptions.totalOnlyCount += 1;

		const playedOn = reader.day(row, "date");
		return {
			keys: [],
			game,
			playedOn,
			durationMin: reader.minutes(row),
			...readPlayTexts(reader, draft, stated, playedOn !== null),
			participants,
			...result,
		};
	}
}
