import { fileURLToPath } from "node:url";
import { Linter } from "eslint";
import { expect, test } from "vitest";
import { featureLayout } from "./features.js";

const linter = new Linter({
	cwd: fileURLToPath(new URL("../..", import.meta.url)),
});

function lintSource(path: string, source: string) {
	const filename = fileURLToPath(new URL(`../../${path}`, import.meta.url));
	return linter
		.verify(source, featureLayout, filename)
		.map(({ messageId }) => messageId);
}

test.for([
	["packages/core/src/http/a.ts", 'export * from "../games/b";'],
	["packages/api/src/features/catalog/search/a.ts", 'import "../../bgg/b";'],
	["apps/mobile/features/games/a.tsx", 'import("@/features/shelf/b");'],
])("rejects an import of a later feature in %s", ([path, source]) => {
	expect(lintSource(path, source)).toEqual(["wrongDirection"]);
});

test("accepts imports of an earlier feature and of a package", () => {
	expect(
		lintSource(
			"packages/api/src/features/bgg/a.ts",
			'import "../catalog/b"; import "zod";',
		),
	).toEqual([]);
});

test("rejects a feature that is not listed", () => {
	expect(lintSource("packages/core/src/unlisted/a.ts", "")).toEqual([
		"unlisted",
	]);
});

test.for([
	[
		"service.ts",
		"const sql = `SELECT ${columns} FROM plays`;",
		["restrictedSyntax"],
	],
	["service.ts", "db.query(sql);", ["restrictedSyntax"]],
	["search-repository.ts", 'db.query("SELECT 1");', []],
] as const)(
	"allows SQL only in repositories: %s with %s",
	([fileName, source, expected]) => {
		expect(
			lintSource(`packages/api/src/features/plays/${fileName}`, source),
		).toEqual(expected);
	},
);
