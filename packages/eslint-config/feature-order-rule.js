import { dirname, relative, resolve, sep } from "node:path";
import { fileURLToPath } from "node:url";

const REPOSITORY_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

export const featureOrderRule = {
	meta: {
		type: "problem",
		schema: [{ type: "object", required: ["root", "features"] }],
		messages: {
			unlisted:
				'Add the feature "{{importer}}" to packages/eslint-config/feature-order.js.',
			wrongDirection:
				'"{{importer}}" must not import "{{imported}}", which is below it in packages/eslint-config/feature-order.js.',
		},
	},
	create(context) {
		const [{ root, features }] = context.options;
		const rootDirectory = resolve(REPOSITORY_DIRECTORY, root);
		const getFeature = (path) => relative(rootDirectory, path).split(sep)[0];
		const importer = getFeature(context.filename);
		if (!features.includes(importer)) {
			return {
				Program: (node) =>
					context.report({ node, messageId: "unlisted", data: { importer } }),
			};
		}

		function checkSource(node) {
			// "@/" is the app's alias for the parent of its features directory.
			const imported = getFeature(
				node.value.startsWith("@/")
					? resolve(rootDirectory, "..", node.value.slice(2))
					: resolve(dirname(context.filename), node.value),
			);
			if (features.indexOf(imported) > features.indexOf(importer))
				context.report({
					node,
					messageId: "wrongDirection",
					data: { importer, imported },
				});
		}
		// The module specifier of an import, a re-export or a dynamic import.
		return { "Literal.source": checkSource };
	},
};
