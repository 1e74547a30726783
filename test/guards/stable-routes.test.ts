// Calls the stable routes of docs/api.md as an external script would. Paths and fields are literals, not
// imports from the route table, so that a rename fails here.
import { beforeEach, expect, test } from "vitest";
import { newReceipt } from "../support/make-member";
import { useTestServer } from "../support/use-test-server";
import { createRulebookFile } from "./support/sample-files";

const server = useTestServer({ standIns: true });

const FIELDS = {
	profile: ["id", "handle", "displayName", "householdId", "createdAt"],
	game: [
		"id",
		"externalId",
		"name",
		"year",
		"minPlayers",
		"maxPlayers",
		"playMinutes",
		"difficulty",
		"barcodes",
		"expansionOfId",
		"coverUrl",
	],
	shelfItem: [
		"game",
		"status",
		"tags",
		"addedAt",
		"rating",
		"favorite",
		"privateNote",
	],
	play: [
		"id",
		"gameId",
		"createdBy",
		"playedOn",
		"durationMin",
		"notes",
		"photoUrl",
		"roundOf",
		"participants",
	],
	friendship: ["id", "requesterId", "addresseeId", "state"],
	household: [
		"id",
		"ownerId",
		"inviteCode",
		"inviteExpiresAt",
		"memberIds",
		"membershipActive",
		"membershipRenewsAt",
	],
	rulebook: ["id", "gameId", "uploadedBy", "householdId", "pages", "status"],
	importJob: [
		"id",
		"profileId",
		"source",
		"state",
		"added",
		"skipped",
		"unmatched",
	],
};

function expectFields(actual: object, model: keyof typeof FIELDS) {
	expect(Object.keys(actual)).toEqual(expect.arrayContaining(FIELDS[model]));
}

function createClient(token?: string) {
	function fetchResponse(method: string, path: string, body?: object) {
		const isJson = body !== undefined && !(body instanceof FormData);
		return fetch(`${server.url}/api${path}`, {
			method,
			headers: {
				...(token && { Authorization: `Bearer ${token}` }),
				...(isJson && { "Content-Type": "application/json" }),
			},
			body: isJson ? JSON.stringify(body) : body,
		});
	}
	async function fetchJson(method: string, path: string, body?: object) {
		const response = await fetchResponse(method, path, body);
		const text = await response.text();
		expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
		return JSON.parse(text);
	}
	return { fetchResponse, fetchJson };
}

function createForm(fields: Record<string, string | File>): FormData {
	const form = new FormData();
	for (const [name, value] of Object.entries(fields)) form.append(name, value);
	return form;
}

async function createSession(email: string) {
	const { fetchJson } = createClient();
	await fetchJson("POST", "/auth/code", { email });
	const code = server.mailbox.mails[0]?.subject.match(/\d{6}/)?.[0];
	return fetchJson("POST", "/auth/session", { email, code });
}

let accountCount = 0;

async function createAccount() {
	const handle = `script${++accountCount}`;
	const { token } = await createSession(`${handle}@example.com`);
	const client = createClient(token);
	const profile = await client.fetchJson("PUT", "/profile", {
		handle,
		displayName: "Ana",
	});
	return { ...client, profile };
}

let ana: Awaited<ReturnType<typeof createAccount>>;
let gameId: string;

async function findGameId(name: string) {
	return (await ana.fetchJson("GET", `/games?q=${name}`)).games[0].id;
}

async function createFriend() {
	const friend = await createAccount();
	const { id } = await ana.fetchJson("POST", "/friends/requests", {
		handle: friend.profile.handle,
	});
	await friend.fetchJson("POST", `/friends/requests/${id}/accept`);
	return friend;
}

function pollResource(path: string) {
	return expect.poll(() => ana.fetchJson("GET", path));
}

beforeEach(async () => {
	ana = await createAccount();
	gameId = await findGameId("Wingspan");
});

test("GET /health returns 200", async () => {
	expect((await createClient().fetchResponse("GET", "/health")).status).toBe(
		200,
	);
});

test("POST /auth/session exchanges the code in the mail subject for a token", async () => {
	expect(await createSession("first@example.com")).toMatchObject({
		token: expect.any(String),
		profile: null,
	});
});

test("PUT /profile returns a Profile", () => {
	expectFields(ana.profile, "profile");
});

test("DELETE /profile invalidates the token", async () => {
	expect((await ana.fetchResponse("DELETE", "/profile")).ok).toBe(true);
	expect((await ana.fetchResponse("GET", "/shelf")).status).toBe(401);
});

test.each(["q=Wingspan", "externalId=266192"])(
	"GET /games?%s returns Games",
	async (query) => {
		const { games } = await ana.fetchJson("GET", `/games?${query}`);
		expect(games[0].name).toBe("Wingspan");
		expectFields(games[0], "game");
	},
);

test("POST /games returns a manual Game", async () => {
	const game = await ana.fetchJson("POST", "/games", {
		name: "Ferryman",
		minPlayers: 2,
	});
	expect(game).toMatchObject({ name: "Ferryman", minPlayers: 2 });
	expectFields(game, "game");
});

test("GET /games/barcode/{code} returns 404 until PUT links the code", async () => {
	const path = "/games/barcode/2000000000015";
	expect((await ana.fetchResponse("GET", path)).status).toBe(404);
	expectFields(await ana.fetchJson("PUT", path, { gameId }), "game");
	expect(await ana.fetchJson("GET", path)).toMatchObject({ id: gameId });
});

test("GET /shelf lists the item that POST /shelf returned", async () => {
	const item = await ana.fetchJson("POST", "/shelf", {
		gameId,
		status: "owned",
	});
	expectFields(item, "shelfItem");
	expect(await ana.fetchJson("GET", "/shelf")).toMatchObject({ items: [item] });
});

test("POST /shelf returns 409 with a code and message for a duplicate", async () => {
	await ana.fetchJson("POST", "/shelf", { gameId, status: "owned" });
	const response = await ana.fetchResponse("POST", "/shelf", {
		gameId,
		status: "owned",
	});
	expect(response.status).toBe(409);
	expect(await response.json()).toEqual({
		code: expect.any(String),
		message: "Already on your shelf",
	});
});

test("PATCH /games/{id}/personal sets the fields of the shelf item", async () => {
	const personal = {
		rating: 8,
		favorite: true,
		privateNote: "One egg is missing",
	};
	await ana.fetchJson("POST", "/shelf", { gameId, status: "owned" });
	await ana.fetchJson("PATCH", `/games/${gameId}/personal`, personal);
	expect(await ana.fetchJson("GET", "/shelf")).toMatchObject({
		items: [personal],
	});
});

test("POST /plays returns a Play with computed totals", async () => {
	const participants = [
		{
			profileId: ana.profile.id,
			isWinner: true,
			categoryScores: { Birds: 40, Eggs: 15 },
		},
		{ guestName: "Jon", isWinner: false, categoryScores: {} },
	];
	const play = await ana.fetchJson("POST", "/plays", {
		gameId,
		playedOn: "2026-04-16",
		participants,
	});
	expectFields(play, "play");
	expect(play.participants).toMatchObject([
		{ ...participants[0], total: 55 },
		{ ...participants[1], total: null },
	]);
});

test("POST /plays stores one play for a repeated id", async () => {
	const play = {
		id: crypto.randomUUID(),
		gameId,
		playedOn: "2026-04-16",
		participants: [],
	};
	await ana.fetchJson("POST", "/plays", play);
	await ana.fetchJson("POST", "/plays", play);
	expect(await ana.fetchJson("GET", "/plays?cursor=")).toMatchObject({
		plays: [{ ...play, taggedBy: null }],
		nextCursor: null,
	});
});

test("GET /plays gives only the logger's public fields in taggedBy", async () => {
	const friend = await createFriend();
	await ana.fetchJson("POST", "/plays", {
		gameId,
		playedOn: "2026-04-16",
		participants: [
			{ profileId: friend.profile.id, isWinner: true, categoryScores: {} },
		],
	});
	const { plays } = await friend.fetchJson("GET", "/plays");
	const { id, handle, displayName } = ana.profile;
	expect(plays[0].taggedBy).toEqual({ id, handle, displayName });
});

test("a friend request returns a Friendship that is pending until accepted", async () => {
	const ben = await createAccount();
	const pending = await ana.fetchJson("POST", "/friends/requests", {
		handle: ben.profile.handle,
	});
	const accepted = await ben.fetchJson(
		"POST",
		`/friends/requests/${pending.id}/accept`,
	);
	expectFields(pending, "friendship");
	expect([pending.state, accepted.state]).toEqual(["pending", "accepted"]);
});

test("GET /friends/{profileId}/shelf?overlap=1 returns the games that both own", async () => {
	const friend = await createFriend();
	await ana.fetchJson("POST", "/shelf", { gameId, status: "owned" });
	await friend.fetchJson("POST", "/shelf", { gameId, status: "owned" });
	await friend.fetchJson("POST", "/shelf", {
		gameId: await findGameId("Azul"),
		status: "owned",
	});
	expect(
		await ana.fetchJson("GET", `/friends/${friend.profile.id}/shelf?overlap=1`),
	).toMatchObject({
		items: [{ game: { id: gameId }, tags: [] }],
	});
});

test("creating, joining and leaving a household each return the Household", async () => {
	const ben = await createAccount();
	const created = await ana.fetchJson("POST", "/households");
	const joined = await ben.fetchJson("POST", "/households/join", {
		code: created.inviteCode,
	});
	const left = await ben.fetchJson("POST", "/households/leave");
	expectFields(created, "household");
	expect(joined.memberIds).toEqual([ana.profile.id, ben.profile.id]);
	expect(left.memberIds).toEqual([ana.profile.id]);
});

test("POST /membership/purchases activates GET /membership", async () => {
	expect(await ana.fetchJson("GET", "/membership")).toMatchObject({
		active: false,
	});
	const purchased = await ana.fetchJson("POST", "/membership/purchases", {
		receipt: newReceipt(),
	});
	expect(await ana.fetchJson("GET", "/membership")).toEqual({
		...purchased,
		active: true,
	});
});

test("POST /rules/questions answers from an uploaded Rulebook", async () => {
	const form = createForm({ file: await createRulebookFile(), gameId });
	const rulebook = await ana.fetchJson("POST", "/rules/rulebooks", form);
	expectFields(rulebook, "rulebook");
	await pollResource(`/rules/rulebooks/${rulebook.id}`).toMatchObject({
		status: "ready",
	});

	const question = {
		gameId,
		rulebookId: rulebook.id,
		question: "Who wins a tie?",
	};
	expect(
		await ana.fetchJson("POST", "/rules/questions", question),
	).toMatchObject({
		answer: expect.stringContaining("furthest upstream"),
		citedPages: [3],
		passages: expect.arrayContaining([expect.objectContaining({ page: 3 })]),
		remaining: 4,
	});
});

test("POST /imports imports a BoardGameGeek user", async () => {
	const job = await ana.fetchJson("POST", "/imports", {
		source: "bgg",
		username: "newcomer",
	});
	expectFields(job, "importJob");
	await pollResource(`/imports/${job.id}`).toMatchObject({
		source: "bgg",
		state: "done",
	});
});

test("GET /imports/{id} has a message when the job failed", async () => {
	const job = await ana.fetchJson("POST", "/imports", {
		source: "bgg",
		username: "unknown_user",
	});
	await pollResource(`/imports/${job.id}`).toMatchObject({
		state: "failed",
		message: "Collection not found or private",
	});
});

test("POST /imports guesses the mapping of a file", async () => {
	const file = new File(["name\nAzul\nWingspan\nAzul\n"], "games.csv");
	const job = await ana.fetchJson("POST", "/imports", createForm({ file }));
	await pollResource(`/imports/${job.id}`).toMatchObject({
		state: "done",
		added: 2,
		skipped: 1,
		unmatched: [],
	});
});

test("POST /imports applies a given mapping", async () => {
	const file = new File(["name,box\nTop shelf,Wingspan\n"], "games.csv");
	const mapping = JSON.stringify({ columns: [null, "name"] });
	await ana.fetchJson("POST", "/imports", createForm({ file, mapping }));
	await pollResource("/shelf").toMatchObject({
		items: [{ game: { id: gameId } }],
	});
});

test.each(["games", "plays"])(
	"GET /export/%s.csv returns CSV",
	async (name) => {
		await ana.fetchJson("POST", "/shelf", { gameId, status: "owned" });
		await ana.fetchJson("POST", "/plays", {
			gameId,
			playedOn: "2026-04-16",
			participants: [],
		});
		const response = await ana.fetchResponse("GET", `/export/${name}.csv`);
		expect(response.headers.get("Content-Type")).toContain("text/csv");
		expect(await response.text()).toContain("Wingspan");
	},
);
