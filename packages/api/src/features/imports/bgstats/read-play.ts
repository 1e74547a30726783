import {
	playKey,
	type SourceGame,
	type SourcePlay,
	type SourceSeat,
} from "@lidlift/core/imports/batch";
import type { PlayRule } from "@lidlift/core/plays/schemas";
import type { BgStatsGame, BgStatsPlay } from "./export-shape";
import { readScoreSheet } from "./read-score-sheet";

/** What the file's local ids stand for. */
export interface References {
	games: Map<string, { game: SourceGame; settings: BgStatsGame }>;
	players: Map<string, Pick<SourceSeat, "who" | "name"> & { uuid: string }>;
	places: Map<string, string>;
	tagNames: Map<string, string>;
	remarks: Set<string>;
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
		new Set(play.playerScores.map((seat) => seat.winner)).size > 1;
	return rule === "cooperative" && isSplit ? competitive : rule;
}

function teamName(team: string): string {
	return /^\d+$/.test(team) ? `Team ${Number(team) + 1}` : team;
}

/** Details with no field of their own are preserved as text. */
function buildNotes(
	play: BgStatsPlay,
	seats: SourceSeat[],
	tagNames: References["tagNames"],
): string {
	const tags = play.tags.flatMap(
		({ tagRefId }) => tagNames.get(tagRefId) ?? [],
	);
	const roles = play.playerScores.flatMap(({ role, teamRole }, index) =>
		role || teamRole
			? `${seats[index]?.name ?? "Anonymous"}: ${role || teamRole}`
			: [],
	);
	const lines = [
		play.comments,
		play.board && `Board: ${play.board}`,
		play.rounds > 0 && `Rounds: ${play.rounds}`,
		tags.length > 0 && `Tags: ${tags.join(", ")}`,
		...roles,
	];
	return lines.filter(Boolean).join("\n");
}

/** Returns undefined when `play.gameRefId` is not in the file. */
export function readPlay(
	play: BgStatsPlay,
	{ games, players, places, tagNames, remarks }: References,
): SourcePlay | undefined {
	const played = games.get(play.gameRefId);
	if (!played) return undefined;
	const sheet = readScoreSheet(play, (refId) => players.get(refId)?.uuid);
	const seats = play.playerScores.map((seat, index): SourceSeat => {
		const { who = "anonymous", name } = players.get(seat.playerRefId) ?? {};
		return {
			who,
			name: (who === "anonymous" && seat.anonymousName) || name,
			team: play.usesTeams ? teamName(seat.team) : null,
			isWinner: seat.winner,
			score: seat.score,
			categoryScores: sheet.columns[index],
		};
	});
	if (!sheet.isWhole)
		remarks.add(
			"Where a score sheet could not be tied to a player's score, the score alone was kept.",
		);
	if (play.rating) remarks.add("Ratings of single plays were not imported.");

	const rule = ruleOf(play, played.settings);
	const isLost =
		seats.length > 0 &&
		play.scoringSetting < UNDECIDED &&
		!seats.some((seat) => seat.isWinner);
	return {
		keys: play.uuid ? [playKey("bgstats", play.uuid)] : [],
		game: played.game,
		// The time has no zone. It only orders the plays of one day.
		playedOn: play.playDate.slice(0, 10),
		loggedAt: `${play.playDate.slice(0, 10)}T${play.playDate.slice(11, 19)}Z`,
		durationMin: play.durationMin,
		place: places.get(play.locationRefId),
		notes: buildNotes(play, seats, tagNames),
		rule,
		unfinished: play.ignored,
		nobodyWon: rule === "cooperative" && isLost && !play.ignored,
		categories: sheet.categories,
		expansions: play.expansionPlays.flatMap(
			({ gameRefId }) => games.get(gameRefId)?.game ?? [],
		),
		seats,
	};
}
