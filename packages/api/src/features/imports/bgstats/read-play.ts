import {
	playKey,
	type SourceGame,
	type SourceParticipant,
	type SourcePlay,
} from "@lidlift/core/imports/batch";
import { isRoundSheet } from "@lidlift/core/plays/round-sheet";
import type { PlayRule } from "@lidlift/core/plays/schemas";
import { readRoleAndPosition } from "../../bgg/read-role-and-position";
import type { BgStatsGame, BgStatsPlay } from "./export-shape";
import type { PlayersByRefId } from "./read-people";
import { readScoreSheet } from "./read-score-sheet";

/** What the file's local ids stand for. */
export interface References {
	games: Map<string, { game: SourceGame; settings: BgStatsGame }>;
	players: PlayersByRefId;
	places: Map<string, string>;
	tagNames: Map<string, string>;
	/** Incremented for each score sheet that has a column without a player. */
	partialSheetCount: number;
}

// A play's own `scoringSetting`, as real exports use it. 0 leaves it to the game, and 8 is added where nobody won.
const PLAY_RULES: (PlayRule | undefined)[] = [
	undefined,
	"highest",
	"lowest",
	"noPoints",
	"cooperative",
	"cooperative",
	"cooperative",
];
const UNDECIDED = 8;

function ruleOf(
	play: BgStatsPlay,
	{ cooperative, noPoints, highestWins }: BgStatsGame,
): PlayRule {
	const competitive = noPoints
		? "noPoints"
		: highestWins
			? "highest"
			: "lowest";
	const rule =
		PLAY_RULES[play.scoringSetting % UNDECIDED] ??
		(cooperative ? "cooperative" : competitive);
	// With a traitor, a co-operative game has winners and losers.
	const isSplit =
		new Set(play.playerScores.map((participant) => participant.winner)).size >
		1;
	return rule === "cooperative" && isSplit ? competitive : rule;
}

function teamName(team: string): string {
	return /^\d+$/.test(team) ? `Team ${Number(team) + 1}` : team;
}

/** Returns undefined when `play.gameRefId` is not in the file. */
export function readPlay(
	play: BgStatsPlay,
	references: References,
): SourcePlay | undefined {
	const { games, players, places, tagNames } = references;
	const played = games.get(play.gameRefId);
	if (!played) return undefined;
	const sheet = readScoreSheet(play, (refId) => players.get(refId)?.uuid);
	const participants = play.playerScores.map(
		(participant, index): SourceParticipant => {
			const {
				who = "anonymous",
				name,
				guestId,
			} = players.get(participant.playerRefId) ?? {};
			const { role, turnOrder, isStartPlayer } = readRoleAndPosition(
				[participant.role, participant.teamRole],
				participant.startPosition,
			);
			return {
				who,
				name: (who === "anonymous" && participant.anonymousName) || name,
				guestId,
				rank: participant.rank,
				role,
				turnOrder: participant.seatOrder || turnOrder,
				isStartPlayer: participant.startPlayer || isStartPlayer,
				isNewPlayer: participant.newPlayer,
				team: play.usesTeams ? teamName(participant.team) : null,
				isWinner: participant.winner,
				score: participant.score,
				categoryScores: sheet.columns[index],
			};
		},
	);
	if (!sheet.isWhole) references.partialSheetCount += 1;

	const rule = ruleOf(play, played.settings);
	const isLost =
		participants.length > 0 &&
		play.scoringSetting < UNDECIDED &&
		!participants.some((participant) => participant.isWinner);
	return {
		keys: play.uuid ? [playKey("bgstats", play.uuid)] : [],
		game: played.game,
		// The time has no zone. It only orders the plays of one day.
		playedOn: play.playDate.slice(0, 10),
		loggedAt: `${play.playDate.slice(0, 10)}T${play.playDate.slice(11, 19)}Z`,
		durationMin: play.durationMin,
		place: places.get(play.locationRefId),
		// A round count has no field of its own, except as the rows of a round sheet.
		notes: [
			play.comments,
			play.rounds > 0 &&
				!isRoundSheet(sheet.categories) &&
				`Rounds: ${play.rounds}`,
		]
			.filter(Boolean)
			.join("\n"),
		variant: play.board,
		tags: play.tags.flatMap(({ tagRefId }) => tagNames.get(tagRefId) ?? []),
		rule,
		unfinished: play.ignored,
		nobodyWon: rule === "cooperative" && isLost && !play.ignored,
		categories: sheet.categories,
		expansions: play.expansionPlays.flatMap(
			({ gameRefId }) => games.get(gameRefId)?.game ?? [],
		),
		participants,
	};
}
