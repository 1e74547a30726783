import { featureOrderRule } from "./feature-order-rule.js";
import { featureOrder } from "./feature-order.js";

const TEST_FILES = "**/*.test.{ts,tsx}";

const SQL_PATTERN = /\b(SELECT|INSERT INTO|UPDATE|DELETE FROM|WHERE)\s/;
const SQL_SELECTORS = [
	`Literal[value=${SQL_PATTERN}]`,
	`TemplateElement[value.raw=${SQL_PATTERN}]`,
	"CallExpression[callee.property.name=/^(query|literal)$/]",
	"CallExpression[callee.name=/^(query|literal)$/]",
];

const sqlInRepositories = {
	files: ["{packages/api,apps/server}/src/**/*.ts"],
	// sql/ holds the fragments that repositories share.
	ignores: [TEST_FILES, "**/*repository.ts", "packages/api/src/sql/**"],
	rules: {
		"no-restricted-syntax": [
			"error",
			{
				selector: SQL_SELECTORS.join(),
				message: "Use a model, or move this SQL to a *repository.ts file.",
			},
		],
	},
};

export const featureLayout = [
	{ plugins: { lidlift: { rules: { "feature-order": featureOrderRule } } } },
	...Object.entries(featureOrder).map(([root, features]) => ({
		files: [`${root}/*/**/*.{ts,tsx}`],
		ignores: [TEST_FILES],
		rules: { "lidlift/feature-order": ["error", { root, features }] },
	})),
	sqlInRepositories,
];
