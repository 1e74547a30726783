import js from "@eslint/js";
import prettier from "eslint-config-prettier";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import typescript from "typescript-eslint";

export const base = [
	{
		ignores: [
			"**/dist/**",
			"**/dist-*/**",
			"**/.expo/**",
			"**/test-results/**",
			"**/playwright-report/**",
		],
	},
	js.configs.recommended,
	...typescript.configs.recommended,
	prettier,
	{
		rules: {
			eqeqeq: ["error", "smart"],
			"@typescript-eslint/consistent-type-imports": "error",
			"@typescript-eslint/no-unused-vars": [
				"error",
				{ argsIgnorePattern: "^_", ignoreRestSiblings: true },
			],
		},
	},
	{
		files: ["{apps,packages,dev}/**/*.{ts,tsx}"],
		ignores: ["**/*.test.{ts,tsx}", "**/test/**"],
		rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
	},
	{
		files: ["{apps/mobile,packages/ui,packages/forms,dev/app}/**/*.{ts,tsx}"],
		plugins: { "react-hooks": reactHooks },
		rules: {
			"react-hooks/rules-of-hooks": "error",
			"react-hooks/exhaustive-deps": "error",
			"no-restricted-syntax": [
				"error",
				{
					selector:
						':matches(JSXFragment, JSXElement[openingElement.name.name=/^(View|Touchable|Card)$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"][expression.raw=/^"/])',
					message:
						"A browser renders this string, but a phone needs a <Text> around it.",
				},
			],
		},
	},
	{
		files: ["**/*.{js,cjs,mjs}"],
		languageOptions: { globals: globals.node },
		rules: { "@typescript-eslint/no-require-imports": "off" },
	},
];
