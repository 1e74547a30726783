import { describe, expect, test } from "vitest";
import { profilePlayer, toGuestPlayer } from "../plays/seats";
import { createAnonymousOpponent } from "./anonymous-opponent";
import { listInitials } from "./initials";
import { listPartyPlayers } from "./party";
import { PlayerStyleIndex } from "./player-styles";
import { listRecentPlayers } from "./recent-players";

const createGuest = (name) => toGuestPlayer({ id: name, name });

/** `namesByPlay` is newest first, with one play a day. */
function createLibrary(namesByPlay, guestFields = {}) {
	return {
		account: { profile: { id: "me" } },
		people: new Map([
			["me", { id: "me", displayName: "Sam" }],
			["former", { id: "former", displayName: "Leo", isFriend: false }],
		]),
		guests: new Map(
			namesByPlay
				.flat()
				.map((name) => [name, { id: name, name, ...guestFields }]),
		),
		plays: namesByPlay.map((names, index) => ({
			playedOn: `${2026 - index}-01-01`,
			participants: names.map(createGuest),
		})),
	};
}

test.each([
	["jon", "Jo"],
	["Mary Ann Lee", "ML"],
	["Élodie", "Él"],
	["李明", "李明"],
	["Q", "Q"],
	["🎲", "🎲"],
])("the initials of %s are %s", (name, expected) => {
	expect(listInitials(name)[0]).toBe(expected);
});

describe("PlayerStyleIndex", () => {
	const names = ["Maya", "Mark", "Matt", "Amy", "May", "Sandra"];
	function listStyles(library, previous?) {
		const index = new PlayerStyleIndex(library, previous);
		return [profilePlayer("me"), ...names.map(createGuest)].map((player) =>
			index.getStyle(player),
		);
	}

	test.each(["color", "initials"])(
		"gives each player of one play a different %s",
		(field) => {
			const values = listStyles(createLibrary([names])).map(
				(style) => style[field],
			);
			expect(new Set(values).size).toBe(7);
		},
	);

	test("keeps the styles when newer plays add players", () => {
		expect(listStyles(createLibrary([["Mabel", "Yam"], names]))).toEqual(
			listStyles(createLibrary([names])),
		);
	});

	test.each([
		["a play is added", (plays) => plays.slice(1)],
		["an older play is added", (plays) => plays.slice(0, 1)],
	])(
		"continues from a previous index as a new one would when %s",
		(_, selectPlays) => {
			const library = createLibrary([names, ["May", "Matt"]]);
			const previous = new PlayerStyleIndex({
				...library,
				plays: selectPlays(library.plays),
			});
			previous.getStyle(createGuest("Sandra"));

			expect(listStyles(library, previous)).toEqual(listStyles(library));
		},
	);

	test("makes the viewer violet", () => {
		expect(listStyles(createLibrary([names]))[0]).toEqual({
			color: "violet",
			initials: "Sa",
		});
	});

	test("uses a guest's chosen color", () => {
		expect(listStyles(createLibrary([names], { color: "sand" }))[2].color).toBe(
			"sand",
		);
	});
});

test("the last two game nights outrank twenty earlier ones", () => {
	const library = createLibrary([["Kim"], ["Kim"], ...Array(20).fill(["Jon"])]);
	expect(listRecentPlayers(library)).toEqual([
		profilePlayer("me"),
		createGuest("Kim"),
		createGuest("Jon"),
	]);
});

test("a party omits deleted guests, and has a former friend as a guest", () => {
	const party = { profileIds: ["former"], guestIds: ["Jon", "deleted"] };
	expect(listPartyPlayers(party, createLibrary([["Jon"]]))).toMatchObject([
		{ profileId: null, guestName: "Leo" },
		{ guestId: "Jon" },
	]);
});

test("anonymous opponents are numbered", () => {
	expect(createAnonymousOpponent([createAnonymousOpponent([])])).toMatchObject({
		guestName: "Opponent 2",
		isAnonymous: true,
	});
});
