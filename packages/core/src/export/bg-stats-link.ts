import dayjs from "dayjs";
import type { Game } from "../games/schemas";
import type { Library } from "../library";
import { placesOf } from "../plays/results";
import type { Play } from "../plays/schemas";
import { playerKey, seatName } from "../plays/seats";

const CREATE_PLAY_URL = "https://app.bgstatsapp.com/createPlay.html";
/** Messengers and web servers reject very long links. */
const MAX_COMMENT_LENGTH = 500;

/** In UTC. A play that was logged on another day is sent as local noon, so that BG Stats shows the same date. */
function formatPlayDate({ playedOn, loggedAt }: Play): string {
	const isSameDay =
		playedOn === null || dayjs(loggedAt).isSame(playedOn, "day");
	return dayjs(isSameDay ? loggedAt : `${playedOn}T12:00:00`)
		.toISOString()
		.slice(0, 19)
		.replace("T", " ");
}

function truncateComment(notes: string): string {
	const characters = [...notes];
	return characters.length > MAX_COMMENT_LENGTH
		? `${characters.slice(0, MAX_COMMENT_LENGTH).join("")}…`
		: notes;
}

/** The link that opens BG Stats' import screen with `play`. Its Android app rejects a play that omits a flag. */
export function buildBgStatsLink(
	play: Play,
	game: Game,
	people: Library["people"],
): string {
	const ranks = placesOf(play);
	const data = {
		sourceName: "Lidlift",
		sourcePlayId: play.id,
		playDate: formatPlayDate(play),
		durationMin: play.durationMin ?? 0,
		location: play.place ?? "",
		board: play.variant ?? "",
		comments: truncateComment(play.notes ?? ""),
		game: {
			name: game.originalName ?? game.name,
			sourceGameId: game.id,
			bggId: game.externalId ?? 0,
			highestWins: play.rule !== "lowest",
			noPoints: play.rule === "noPoints",
		},
		players: play.participants.map((participant, index) => ({
			name: seatName(participant, people),
			sourcePlayerId: playerKey(participant) ?? `anonymous:${index}`,
			// Omitted without a score, because 0 is one.
			score: participant.total ?? undefined,
			rank: ranks.get(participant.id) ?? 0,
			role: participant.role ?? "",
			winner: participant.isWinner,
			startPlayer: participant.isStartPlayer,
		})),
	};
	return `${CREATE_PLAY_URL}?data=${encodeURIComponent(JSON.stringify(data))}`;
}
