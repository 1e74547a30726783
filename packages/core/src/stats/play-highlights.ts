import { describeChallengeStep } from "../challenges/describe-challenge";
import { formatCount } from "../formats";
import type { Library } from "../library";
import { foldName } from "../names";
import { getBotIds } from "../people/bots";
import { hasResult, outcomeFor } from "../plays/results";
import type { Play } from "../plays/schemas";
import { formatScore } from "../plays/scores";
import { isSamePlayer, playerKey, seatName } from "../plays/seats";
import { listStandings } from "./describe-result";
import { beats, findPersonalBests, ownScore } from "./personal-bests";

export interface PlayHighlight {
	kind: "record" | "streak" | "headToHead" | "challenge" | "playCount";
	text: string;
}

type HighlightSource = Pick<
	Library,
	| "account"
	| "games"
	| "guests"
	| "people"
	| "plays"
	| "challenges"
	| "shelf"
	| "copies"
>;

interface Context {
	library: HighlightSource;
	viewerId: string;
	gameName: string;
	play: Play;
	/** The plays of the same game before `play`, newest first. */
	earlierPlays: Play[];
}

const MIN_STREAK_LENGTH = 3;

/** A first score beats nothing, so it is no record. */
function describeRecord({
	play,
	earlierPlays,
	viewerId,
}: Context): string | null {
	const score = ownScore(play, viewerId);
	if (!score) return null;
	const findBeatenBest = (plays: Play[]) =>
		findPersonalBests(plays, viewerId).standing.find(
			({ kind, total }) =>
				kind === score.kind && beats(score.total, total, kind),
		);

	const isLowest = score.kind === "lowest";
	const label = isLowest ? "Your lowest score" : "Your best score";
	const beatenBest = findBeatenBest(earlierPlays);
	if (beatenBest)
		return `${label}, ${isLowest ? "down" : "up"} from ${formatScore(beatenBest.total)}`;

	const { role } = score.seat;
	if (!role) return null;
	const playsInRole = earlierPlays.filter(
		(earlier) =>
			foldName(ownScore(earlier, viewerId)?.seat.role ?? "") === foldName(role),
	);
	return findBeatenBest(playsInRole) ? `${label} as ${role}` : null;
}

function describeStreak({
	play,
	earlierPlays,
	viewerId,
	gameName,
}: Context): string | null {
	if (outcomeFor(play, viewerId) !== "win") return null;
	const outcomes = earlierPlays.flatMap(
		(earlier) => outcomeFor(earlier, viewerId) ?? [],
	);
	if (outcomes.length > 0 && !outcomes.includes("win"))
		return `Your first win in ${gameName}`;
	const lossIndex = outcomes.indexOf("loss");
	const streakLength = 1 + (lossIndex < 0 ? outcomes.length : lossIndex);
	return streakLength >= MIN_STREAK_LENGTH
		? `${formatCount(streakLength)} wins in a row in ${gameName}`
		: null;
}

/** Against the best-ranked person whose result differs from the viewer's, since that is a tally that `play` changed. */
function describeHeadToHead({
	library,
	play,
	earlierPlays,
	viewerId,
	gameName,
}: Context): string | null {
	const outcome = outcomeFor(play, viewerId);
	if (!outcome) return null;
	const botIds = getBotIds(library);
	const opponent = listStandings(play).find(({ participant }) => {
		const key = playerKey(participant);
		return (
			key !== null &&
			!botIds.has(key) &&
			participant.isWinner === (outcome === "loss")
		);
	})?.participant;
	if (!opponent) return null;

	let winCount = 0;
	let lossCount = 0;
	for (const counted of [play, ...earlierPlays].filter(hasResult)) {
		const other = counted.participants.find((player) =>
			isSamePlayer(player, opponent),
		);
		const viewerOutcome = outcomeFor(counted, viewerId);
		if (other?.isWinner === false && viewerOutcome === "win") winCount++;
		if (other?.isWinner && viewerOutcome === "loss") lossCount++;
	}
	if (winCount + lossCount < 2) return null;

	const name = seatName(opponent, library.people);
	if (winCount > lossCount)
		return `You lead ${name} ${winCount} to ${lossCount} in ${gameName}`;
	if (winCount < lossCount)
		return `${name} leads you ${lossCount} to ${winCount} in ${gameName}`;
	return `You and ${name} are level at ${winCount} each in ${gameName}`;
}

function describePlayCount({ earlierPlays, gameName }: Context): string {
	return earlierPlays.length === 0
		? `First play of ${gameName} in your log`
		: `Play ${formatCount(earlierPlays.length + 1)} of ${gameName} in your log`;
}

const DESCRIBERS = [
	["record", describeRecord],
	["streak", describeStreak],
	["headToHead", describeHeadToHead],
	[
		"challenge",
		({ play, library }: Context) => describeChallengeStep(play, library),
	],
	["playCount", describePlayCount],
] as const;

/** What `play` changed for the viewer when it was played, the most notable first. `play` must be in `library.plays`. */
export function listPlayHighlights(
	play: Play,
	library: HighlightSource,
): PlayHighlight[] {
	const gamePlays = library.plays.filter(
		({ gameId }) => gameId === play.gameId,
	);
	const context = {
		library,
		play,
		viewerId: library.account.profile.id,
		gameName: library.games.get(play.gameId)?.name ?? "this game",
		earlierPlays: gamePlays.slice(
			gamePlays.findIndex(({ id }) => id === play.id) + 1,
		),
	};
	return DESCRIBERS.flatMap(([kind, describe]) => {
		const text = describe(context);
		return text ? { kind, text } : [];
	});
}
