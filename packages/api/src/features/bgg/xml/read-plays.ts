import type { SourceParticipant } from "@lidlift/core/imports/batch";
import { readRoleAndPosition } from "../read-role-and-position";
import { BOARD_GAME_TYPES, EXPANSION } from "./read-things";
import { withoutMarkup } from "./without-markup";
import {
	attribute,
	child,
	children,
	numberIn,
	textOf,
	type XmlElement,
} from "./xml-element";

export type BggPlayer = SourceParticipant & { userId: number | null };

/** One entry of a play log, which can stand for any number of plays. */
export interface PlayRecord {
	id: string;
	game: { externalId: number | null; name: string; isExpansion: boolean };
	isBoardGame: boolean;
	date: string;
	quantity: number;
	minutes: number | null;
	place: string;
	comments: string;
	unfinished: boolean;
	countsForWins: boolean;
	participants: BggPlayer[];
	/** The players who rated this play, which has no field here. */
	ratingCount: number;
}

export interface PlaysPage {
	total: number;
	records: PlayRecord[];
}

function readParticipants(
	players: XmlElement[],
	userId: number | null,
): BggPlayer[] {
	const me = players.find(
		(player) => userId && numberIn(player, "userid") === userId,
	);
	// One field holds "Team/Color". Where players share a value, it is teams.
	const colors = players
		.map((player) => attribute(player, "color"))
		.filter(Boolean);
	const inTeams = new Set(colors).size < colors.length;
	return players.map((player) => {
		const name = attribute(player, "name") || attribute(player, "username");
		const isNamed = name !== "" && name.toLowerCase() !== "anonymous player";
		return {
			who: player === me ? "me" : isNamed ? "guest" : "anonymous",
			name: isNamed ? name : null,
			team: (inTeams && attribute(player, "color")) || null,
			userId: numberIn(player, "userid"),
			...readRoleAndPosition(
				inTeams ? [] : [attribute(player, "color")],
				attribute(player, "startposition"),
			),
			isNewPlayer: attribute(player, "new") === "1",
			isWinner: attribute(player, "win") === "1",
			score: attribute(player, "score") || null,
		};
	});
}

function readRecord(play: XmlElement, userId: number | null): PlayRecord {
	const item = child(play, "item");
	const types = children(child(item, "subtypes"), "subtype").map((type) =>
		attribute(type),
	);
	const players = children(child(play, "players"), "player");
	return {
		id: attribute(play, "id"),
		game: {
			externalId: numberIn(item, "objectid"),
			name: attribute(item, "name"),
			isExpansion: types.includes(EXPANSION),
		},
		isBoardGame:
			attribute(item, "objecttype") !== "family" &&
			(types.length === 0 ||
				types.some((type) => BOARD_GAME_TYPES.includes(type))),
		date: attribute(play, "date"),
		quantity: Math.trunc(Number(attribute(play, "quantity") || 1)) || 0,
		minutes: numberIn(play, "length"),
		place: attribute(play, "location"),
		comments: withoutMarkup(textOf(child(play, "comments"))),
		unfinished: attribute(play, "incomplete") === "1",
		countsForWins: attribute(play, "nowinstats") !== "1",
		participants: readParticipants(players, userId),
		ratingCount: players.filter((player) => numberIn(player, "rating")).length,
	};
}

export function readPlays(root: XmlElement): PlaysPage {
	return {
		total: numberIn(root, "total") ?? 0,
		records: children(root, "play").map((play) =>
			readRecord(play, numberIn(root, "userid")),
		),
	};
}
