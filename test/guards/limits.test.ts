import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { beforeAll, describe, expect, test } from "vitest";
import { MEGABYTE } from "@lidlift/core/limits";
import { routeTable } from "@lidlift/core/route-table";
import { useTestServer } from "../support/use-test-server";
import { createPhotoFile, createRulebookFile } from "./support/sample-files";
import { buildScenario, type Scenario } from "./support/scenario";
import { sendRequest, type RequestInput } from "./support/send-request";
import { buildValidRequest, type RouteName } from "./support/valid-requests";

interface LimitCase {
	subject: string;
	routeName: RouteName;
	/** A literal, so that a change to core/limits.ts fails here. */
	limit: number;
	expectedText: string;
	/** Overrides parts of the route's valid request. */
	build(size: number): RequestInput | Promise<RequestInput>;
}

const server = useTestServer({
	standIns: true,
	settings: { BGG_API_TOKEN: undefined },
});

function createNames(count: number): string[] {
	return Array.from({ length: count }, (_, index) => `Name ${index}`);
}

function createGuests(count: number) {
	return createNames(count).map((guestName) => ({
		id: randomUUID(),
		guestName,
	}));
}

function createScores(categories: string[]) {
	return Object.fromEntries(categories.map((category) => [category, 1]));
}

function padFile(file: File, size: number): File {
	return new File(
		[file, new Uint8Array(size - file.size).fill(0x20)],
		file.name,
	);
}

function defineTextLimit(
	routeName: RouteName,
	field: string,
	limit: number,
): LimitCase {
	return {
		subject: field,
		routeName,
		limit,
		expectedText: `${limit.toLocaleString("en")} characters`,
		build: (length) => ({ body: { [field]: "é".repeat(length) } }),
	};
}

const LIMITS: LimitCase[] = [
	defineTextLimit("createGame", "name", 300),
	defineTextLimit("saveProfile", "displayName", 300),
	defineTextLimit("renameGuest", "to", 300),
	defineTextLimit("renameTag", "to", 40),
	defineTextLimit("updatePersonal", "privateNote", 5_000),
	defineTextLimit("createPlay", "notes", 20_000),
	defineTextLimit("updatePlay", "notes", 20_000),
	{
		subject: "JSON bytes",
		routeName: "createGame",
		limit: MEGABYTE,
		expectedText: "1 MB",
		build: (size) => ({
			rawBody: '{"name":"Padded"}'.padEnd(size),
			headers: { "Content-Type": "application/json" },
		}),
	},
	{
		subject: "tags",
		routeName: "addToShelf",
		limit: 50,
		expectedText: "50 tags",
		build: (count) => ({ body: { tags: createNames(count) } }),
	},
	{
		subject: "tags, including a stored one",
		routeName: "updateShelf",
		limit: 50,
		expectedText: "50 tags",
		build: (count) => ({
			body: { status: "wishlist", addTags: createNames(count - 1) },
		}),
	},
	{
		subject: "players",
		routeName: "createPlay",
		limit: 100,
		expectedText: "100 players",
		build: (count) => ({ body: { participants: createGuests(count) } }),
	},
	{
		subject: "players, including two stored ones",
		routeName: "updatePlay",
		limit: 100,
		expectedText: "100 players",
		build: (count) => ({
			body: { place: "Club", participants: createGuests(count - 2) },
		}),
	},
	{
		subject: "categories",
		routeName: "createPlay",
		limit: 100,
		expectedText: "100 categories",
		build: (count) => ({ body: { categories: createNames(count) } }),
	},
	{
		subject: "categories across two players",
		routeName: "createPlay",
		limit: 100,
		expectedText: "100 categories",
		build: (count) => ({
			body: {
				participants: [
					{ guestName: "Jon", categoryScores: createScores(["Bonus"]) },
					{
						guestName: "Kim",
						categoryScores: createScores(createNames(count - 1)),
					},
				],
			},
		}),
	},
	...(["setPlayPhoto", "setCoverPhoto", "scanBox"] as const).flatMap(
		(routeName): LimitCase[] => [
			{
				subject: "photo bytes",
				routeName,
				limit: 15 * MEGABYTE,
				expectedText: "15 MB",
				build: async (size) => ({
					file: padFile(await createPhotoFile(), size),
				}),
			},
			{
				subject: "rows of 10,000 pixels",
				routeName,
				limit: 5_000,
				expectedText: "50 megapixels",
				build: async (height) => ({
					file: await createPhotoFile(10_000, height),
				}),
			},
		],
	),
];

/** Processing a file at one of these limits takes too long for the suite, so only the refusal is tested. */
const LARGE_FILE_LIMITS: LimitCase[] = [
	{
		subject: "rulebook bytes",
		routeName: "uploadRulebook",
		limit: 100 * MEGABYTE,
		expectedText: "100 MB",
		build: async (size) => ({
			file: padFile(await createRulebookFile(), size),
		}),
	},
	{
		subject: "CSV bytes",
		routeName: "uploadImportFile",
		limit: 100 * MEGABYTE,
		expectedText: "100 MB",
		build: (size) => ({
			file: padFile(new File(["Name\nAzul"], "games.csv"), size),
		}),
	},
	{
		subject: "CSV rows",
		routeName: "uploadImportFile",
		limit: 1_000_000,
		expectedText: "1,000,000 rows",
		build: (count) => ({
			file: new File(["Name\n", "Azul\n".repeat(count)], "games.csv"),
		}),
	},
];

/** A digest of each table's rows. rate_limits is excluded, as it also counts refused requests. */
async function getTableDigests() {
	return server.db.query(`
		SELECT tablename, query_to_xml(
			format('SELECT sum(hashtext(t::text)) FROM %I t', tablename), true, true, ''
		)::text AS digest
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits' ORDER BY tablename`);
}

describe("size limits", () => {
	let scenario: Scenario;
	beforeAll(async () => {
		scenario = await buildScenario(server);
	});

	async function buildInput({ routeName, build }: LimitCase, size: number) {
		const valid = await buildValidRequest(routeName, scenario);
		const override = await build(size);
		return { ...valid, ...override, body: { ...valid.body, ...override.body } };
	}

	test.each([...LIMITS, ...LARGE_FILE_LIMITS])(
		"$routeName refuses $subject over $limit and changes no row",
		async (limitCase) => {
			const input = await buildInput(limitCase, limitCase.limit + 1);
			const digestsBefore = await getTableDigests();

			const response = await sendRequest(
				server,
				scenario.owner,
				routeTable[limitCase.routeName],
				input,
			);

			expect(response).toEqual({
				status: expect.toBeOneOf([400, 413]),
				text: expect.stringContaining(limitCase.expectedText),
			});
			expect(await getTableDigests()).toEqual(digestsBefore);
		},
	);

	test.each(LIMITS)(
		"$routeName accepts $subject at $limit",
		async (limitCase) => {
			const input = await buildInput(limitCase, limitCase.limit);
			const { status, text } = await sendRequest(
				server,
				scenario.owner,
				routeTable[limitCase.routeName],
				input,
			);
			expect(status, text).toBeLessThan(300);
		},
	);

	test("refuses an archive over 2 GB from its Content-Length, before any of it is sent", async () => {
		const upload = request(`${server.url}/api/imports`, {
			method: "POST",
			headers: {
				Authorization: `Bearer ${scenario.owner.token}`,
				"Content-Type": "multipart/form-data; boundary=b",
				"Content-Length": 2_050 * MEGABYTE,
			},
		});
		upload.flushHeaders();
		const [response] = await once(upload, "response");
		const body = await json(response);
		upload.destroy();

		expect(response.statusCode).toBe(413);
		expect(body).toMatchObject({ message: expect.stringContaining("2 GB") });
	});
});

describe("sign-in limits", () => {
	const { requestCode, createSession } = routeTable;

	function postAsVisitor(
		route: typeof requestCode | typeof createSession,
		body: object,
	) {
		return sendRequest(server, null, route, { body });
	}

	async function getMailedCode(email: string) {
		await postAsVisitor(requestCode, { email });
		return server.mailbox.codeFor(email);
	}

	test("refuses a code after 10 minutes", async () => {
		const email = "expired@example.com";
		const code = await getMailedCode(email);
		await server.sql(
			`UPDATE auth_verifications SET "expiresAt" = "expiresAt" - interval '10 minutes'`,
		);

		expect(await postAsVisitor(createSession, { email, code })).toEqual({
			status: 400,
			text: expect.stringContaining("10 minutes"),
		});
	});

	test("refuses the correct code after 3 wrong tries", async () => {
		const email = "mistyped@example.com";
		const code = await getMailedCode(email);
		const wrongCode = code === "000000" ? "000001" : "000000";
		for (let attempt = 0; attempt < 3; attempt++)
			await postAsVisitor(createSession, { email, code: wrongCode });

		expect(await postAsVisitor(createSession, { email, code })).toEqual({
			status: 400,
			text: expect.stringContaining("3 tries"),
		});
	});

	test("mails no sixth code to an address within an hour", async () => {
		const email = "repeated@example.com";
		for (let count = 0; count < 5; count++) await getMailedCode(email);

		expect(await postAsVisitor(requestCode, { email })).toEqual({
			status: 429,
			text: expect.stringContaining("5 codes an hour"),
		});
		expect(server.mailbox.mails.filter(({ to }) => to === email)).toHaveLength(
			5,
		);
	});

	test("signs in 50 people from one IP address", async () => {
		const statuses = await Promise.all(
			Array.from({ length: 50 }, async (_, index) => {
				const email = `club-${index}@example.com`;
				const code = await getMailedCode(email);
				return (await postAsVisitor(createSession, { email, code })).status;
			}),
		);
		expect(statuses).toEqual(Array(50).fill(200));
	});
});
