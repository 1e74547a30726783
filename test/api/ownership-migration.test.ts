import { randomBytes, randomUUID } from "node:crypto";
import pg from "pg";
import {
	afterAll,
	afterEach,
	beforeAll,
	beforeEach,
	expect,
	test,
} from "vitest";
import { library } from "@lidlift/db/migrations/0001-library";
import { imports } from "@lidlift/db/migrations/0006-imports";
import { rules } from "@lidlift/db/migrations/0007-rules";
import { barcodes } from "@lidlift/db/migrations/0008-barcodes";
import { ownership } from "@lidlift/db/migrations/0010-ownership";
import {
	createDatabase,
	developmentDatabaseUrl,
	dropDatabase,
	siblingUrl,
} from "@lidlift/dev-server/postgres";
import { EAN_13 } from "../support/barcodes";

const JOINED_AT = Date.UTC(2026, 0, 1);
const databaseUrl = siblingUrl(
	developmentDatabaseUrl(),
	`lidlift_test_${randomBytes(6).toString("hex")}`,
);
const client = new pg.Client(databaseUrl);
const [ana, ben, householdId, gameId] = Array.from({ length: 4 }, () =>
	randomUUID(),
);

beforeAll(async () => {
	await createDatabase(databaseUrl);
	await client.connect();
	await client.query(`${library} ${imports} ${rules} ${barcodes}
		INSERT INTO profiles (id, handle, display_name) VALUES ('${ana}', 'ana', 'Ana'), ('${ben}', 'ben', 'Ben');
		INSERT INTO households VALUES ('${householdId}', '${ana}', 'CODE', now());
		UPDATE profiles SET household_id = '${householdId}', household_joined_at = to_timestamp(${JOINED_AT / 1000});
		INSERT INTO games (id, name, name_key) VALUES ('${gameId}', 'Azul', 'azul')`);
});
afterAll(async () => {
	await client.end();
	await dropDatabase(databaseUrl);
});
beforeEach(() => client.query("BEGIN"));
afterEach(() => client.query("ROLLBACK"));

test.each([
	{
		scenario: "one member brought the game and the other a wish",
		brought: { [ana]: "owned", [ben]: "wishlist" },
		sharedStatus: "owned",
		expected: ["owned", "wishlist"],
	},
	{
		scenario: "a brought game was moved to the wishlist",
		brought: { [ana]: "owned", [ben]: "wishlist" },
		sharedStatus: "wishlist",
		expected: ["owned", "wishlist"],
	},
	{
		scenario: "the second member bought a game that both wished for",
		brought: { [ana]: "wishlist", [ben]: "wishlist" },
		sharedStatus: "owned",
		expected: ["wishlist", "owned"],
	},
	{
		scenario: "the first member added a wish and the second the game",
		brought: {},
		sharedStatus: "owned",
		expected: ["wishlist", "owned"],
	},
])(
	"infers each member's status when $scenario",
	async ({ brought, sharedStatus, expected }) => {
		for (const [profileId, status] of Object.entries(brought))
			await client.query(
				"INSERT INTO shelf_items (owner_profile_id, game_id, status) VALUES ($1, $2, $3)",
				[profileId, gameId, status],
			);
		await client.query(
			"INSERT INTO shelf_items (household_id, game_id, status, contributor_ids, stamps) VALUES ($1, $2, $3, $4, $5)",
			[
				householdId,
				gameId,
				sharedStatus,
				[ana, ben],
				{ status: JOINED_AT + 1000 },
			],
		);

		await client.query(ownership);

		const { rows } = await client.query(
			"SELECT contributions FROM shelf_items WHERE household_id IS NOT NULL",
		);
		expect([ana, ben].map((id) => rows[0].contributions[id].status)).toEqual(
			expected,
		);
	},
);

async function insertLinkedGame() {
	const id = randomUUID();
	await client.query(
		"INSERT INTO games (id, name, name_key, is_manual, created_by, linked_to_id) VALUES ($1, 'Asul', 'asul', true, $2, $3)",
		[id, ana, gameId],
	);
	return id;
}

test("turns a link into a redirect for each member of the maker's household", async () => {
	const manualId = await insertLinkedGame();
	await client.query(ownership);
	const { rows } = await client.query(
		"SELECT * FROM game_redirects ORDER BY profile_id",
	);
	expect(rows).toEqual(
		[ana, ben]
			.sort()
			.map((id) => ({ profile_id: id, from_id: manualId, to_id: gameId })),
	);
});

test("gives a linked game's barcode to the catalog game", async () => {
	await client.query("INSERT INTO barcode_votes VALUES ($1, $2, $3)", [
		EAN_13,
		ana,
		await insertLinkedGame(),
	]);
	await client.query(ownership);
	const { rows } = await client.query(
		"SELECT barcodes FROM games WHERE NOT is_manual",
	);
	expect(rows).toEqual([{ barcodes: [EAN_13] }]);
});
