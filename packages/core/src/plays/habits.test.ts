import { expect, test } from "vitest";
import { guestsOf, suggestByName } from "./guests";
import { lastLineUp, listPastPlaces } from "./habits";
import { buildPlay, type PlayInput } from "./play-records";
import { anotherRound, roundsOf } from "./rounds";
import { seatName, type Player } from "./seats";

let ids = 0;
const makeId = () => `id-${ids++}`;

const people = new Map(
	[
		{ id: "me", displayName: "Ana", isFriend: false },
		{ id: "maya", displayName: "Maya", isFriend: true },
		{ id: "priya", displayName: "Priya", isFriend: true },
		{ id: "sam", displayName: "Sam", isFriend: false },
	].map((person) => [person.id, { ...person, handle: person.id }]),
);

function play(players: string[], more: Partial<PlayInput> = {}, by = "me") {
	const participants = players.map((name) =>
		people.has(name)
			? { profileId: name, isWinner: true, categoryScores: { Birds: 3 } }
			: { guestName: name, isAnonymous: name === "Former player" },
	);
	const input = { gameId: "g", playedOn: "2026-04-16", participants, ...more };
	return buildPlay(input, { profileId: by, stamp: 5000 }, makeId);
}

const names = (players: Player[]) =>
	players.map((player) => seatName(player, people, "me"));

test('"jon " finds Jon, among the logger\'s own named guests', () => {
	const plays = [
		play(["Jonas", "Former player", "constructor"]),
		play(["Jon", "Jonas"]),
		play(["JON", "Jonas"]),
		play(["Jonty"], {}, "maya"),
	];
	const guests = guestsOf(plays, "me");
	expect(guests.map(({ name, playCount }) => [name, playCount])).toEqual([
		["Jonas", 3],
		["Jon", 2],
		["constructor", 1],
	]);
	const found = suggestByName(guests, "jon ");
	expect(found.map((guest) => guest.name)).toEqual(["Jon", "Jonas"]);
});

test("suggests the last company, and regulars before other friends", () => {
	const plays = [
		play(["me"]),
		play(["maya", "me", "Her guest"], {}, "maya"),
		play(["Jon", "me", "maya"]),
	];
	const library = { plays, people };
	expect(names(lastLineUp(library, "me"))).toEqual(["Jon", "You", "Maya"]);
});

test("remembers places whatever their spelling", () => {
	const plays = [play([], { place: "Café" }), play([], { place: "cafe" })];
	expect(listPastPlaces(plays, "me")).toEqual(["Café"]);
});

test("another round keeps the table, drops the result, and follows even on a slow clock", () => {
	const setting = { loggerId: "me", people, makeId, today: "2027-01-01" };
	const next = (last: ReturnType<typeof play>) =>
		play([], anotherRound(last, { ...setting, now: new Date(0) }));
	const first = play(["me", "maya", "sam"], { place: "Home", notes: "Close" });
	const second = next(first);
	const third = next(second);

	expect(third).toMatchObject({
		roundOf: first.id,
		playedOn: "2026-04-16",
		place: "Home",
		categories: ["Birds"],
		notes: null,
		participants: [
			{ profileId: "me", total: null, isWinner: false },
			{ profileId: "maya", total: null, isWinner: false },
			{ profileId: null, guestName: "Sam" },
		],
	});
	const history = [third, play([]), second, first];
	expect(roundsOf(second, history)).toEqual([first, second, third]);
});
