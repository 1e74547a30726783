import { expect, it } from "vitest";
import { playsToBatch } from "../../imports/bgg/plays-to-batch";
import { readReply, type Resource } from "./read-reply";

function contentOf<R extends Resource>(resource: R, xml: string) {
	const reply = readReply({ resource, xml });
	if (reply.kind !== "content") throw new Error(reply.kind);
	return reply.content;
}

const playsIn = (xml: string) =>
	playsToBatch(contentOf("plays", `<plays userid="7">${xml}</plays>`).records);

it.each([
	[
		"collection",
		"<errors><error><message>Invalid username specified</message></error></errors>",
		"unknownUser",
	],
	[
		"plays",
		"<div class='messagebox error'>Invalid object or user</div>",
		"unknownUser",
	],
	[
		"collection",
		"<errors><error><message>Rate limit exceeded.</message></error></errors>",
		"throttled",
	],
	["collection", "<message>Please try again later</message>", "building"],
	["collection", "<html><body>Down for maintenance</body></html>", "faulty"],
	[
		"collection",
		'<items><item objectid="1"><name>Half</name></item>',
		"faulty",
	],
	["collection", '<items totalitems="40">', "faulty"],
	["collection", "", "faulty"],
	["collection", '<items totalitems="0"/>', "content"],
	[
		"thing",
		"<items><item><error message='Invalid Item'/></item></items>",
		"content",
	],
] as const)("takes a %s reply of %s as %s", (resource, xml, kind) => {
	expect(readReply({ resource, xml }).kind).toBe(kind);
});

it("reads a collection's own rows, by their original names", () => {
	const rows = contentOf(
		"collection",
		`<items>
			<item objectid="1"><name>Null Elf</name><originalname>011</originalname>
				<version><item id="9"><name value="German edition"/></item></version>
				<stats><rating value="7.5"/></stats><status own="1" wishlist="1"/></item>
			<item objectid="2"><name>Fox &amp;amp; Hen&amp;#039;s</name>
				<stats><rating value="N/A"/></stats><status own="0" preordered="1"/></item>
			<item objectid="3"><name>Sold</name><status prevowned="1" wanttoplay="1"/></item>
		</items>`,
	);
	expect(
		rows.map(({ game, status, rating }) => [game.name, status, rating]),
	).toEqual([
		["011", "owned", 7.5],
		["Fox & Hen's", "wishlist", null],
		["Sold", null, null],
	]);
});

it("reads a thing's links in both directions, and 0 as unknown", () => {
	const [thing] = contentOf(
		"thing",
		`<items><item type="boardgameexpansion" id="5">
			<thumbnail>javascript:alert(1)</thumbnail>
			<name type="alternate" value="Häfen"/><name type="primary" value="Harbors"/>
			<yearpublished value="0"/><minplayers value="0"/><maxplayers value="4"/><playingtime value="0"/>
			<link type="boardgamecategory" id="1" value="Nautical"/>
			<link type="boardgameexpansion" id="2" value="Isles" inbound="true"/>
			<link type="boardgameexpansion" id="3" value="Isles II" inbound="true"/>
			<link type="boardgameexpansion" id="6" value="Harbors: Cranes"/>
			<statistics><ratings><averageweight value="0"/></ratings></statistics>
		</item></items>`,
	);
	expect(thing).toMatchObject({
		entry: {
			name: "Harbors",
			alternateNames: ["Häfen"],
			baseExternalIds: [2, 3],
			year: null,
			minPlayers: null,
			maxPlayers: 4,
			playMinutes: null,
			difficulty: null,
			coverUrl: null,
		},
		relatives: [
			{ externalId: 2 },
			{ externalId: 3 },
			{ externalId: 6, baseExternalIds: [5] },
		],
	});
});

it("reads each board game of a search once", () => {
	const hit = (type: string, id: number) =>
		`<item type="${type}" id="${id}"><name value="Isles"/></item>`;
	const xml = [
		hit("boardgame", 1),
		hit("boardgame", 2),
		hit("boardgameexpansion", 2),
		hit("rpgitem", 3),
	].join("");
	expect(contentOf("search", `<items>${xml}</items>`)).toMatchObject([
		{ externalId: 1, isExpansion: false },
		{ externalId: 2, isExpansion: true },
	]);
});

it("reads a play's people, teams and comment", () => {
	const { plays } =
		playsIn(`<play id="1" date="2020-02-03" quantity="1" length="0" incomplete="1">
		<item name="Isles" objectid="2"/>
		<comments>[b]Tea[/b] &amp;amp; [thing=6]cranes[/thing]&amp;#10;[house rule]</comments>
		<players>
			<player userid="0" name="" color="Red"/>
			<player userid="7" name="Ana" color="Red" win="1" score="12"/>
			<player userid="8" username="ben99" name="" color="Blue"/>
		</players></play>`);
	expect(plays).toMatchObject([
		{
			durationMin: null,
			unfinished: true,
			notes: "Tea & cranes\n[house rule]",
			participants: [
				{ who: "anonymous", team: "Red" },
				{ who: "me", team: "Red", isWinner: true, score: "12" },
				{ who: "guest", name: "ben99", team: "Blue" },
			],
		},
	]);
});

it("keeps a play out of win rates where its logger did, and notes who won", () => {
	const { plays } =
		playsIn(`<play id="1" nowinstats="1"><item name="Isles" objectid="2"/>
		<players><player name="Ben" win="1"/></players></play>`);
	expect(plays).toMatchObject([
		{
			notes: expect.stringContaining("Won by Ben"),
			participants: [{ isWinner: false }],
		},
	]);
});

it("cuts an absurd quantity short, and says so", () => {
	const { plays, skipped } = playsIn(
		'<play id="1" quantity="99999999"><item name="Isles" objectid="2"/></play>',
	);
	expect(new Set(plays.flatMap((play) => play.keys)).size).toBe(1_000);
	expect(skipped).toEqual([
		{ name: "Isles", reason: "Plays beyond 1,000 in one entry" },
	]);
});

it("reads designers, minimum age and the player count poll", () => {
	const results = [
		["1", 0, 2, 9],
		["2", 1, 8, 2],
		["3", 9, 2, 0],
		["3+", 5, 0, 1],
	].map(
		([count, best, recommended, against]) =>
			`<results numplayers="${count}"><result value="Best" numvotes="${best}"/><result value="Recommended" numvotes="${recommended}"/>
			<result value="Not Recommended" numvotes="${against}"/></results>`,
	);
	const [thing] = contentOf(
		"thing",
		`<items><item type="boardgame" id="1"><name type="primary" value="Tide"/><minage value="10"/>
		<link type="boardgamedesigner" id="2" value="Ada Moss"/><poll name="suggested_numplayers">${results.join("")}</poll></item></items>`,
	);
	expect(thing?.entry).toMatchObject({
		designers: ["Ada Moss"],
		minAge: 10,
		bestPlayerCounts: [3],
		recommendedPlayerCounts: [2, 3],
	});
});
