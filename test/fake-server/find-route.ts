import type { Route } from "@lidlift/core/http/define-route";
import { routeTable } from "@lidlift/core/route-table";

const patterns = Object.values<Route>(routeTable)
	.map((route) => ({
		route,
		pattern: new RegExp(`^/api${route.path.replace(/:\w+/g, "([^/]+)")}$`),
		names: route.path.match(/(?<=:)\w+/g) ?? [],
	}))
	.sort((a, b) => a.names.length - b.names.length);

export function findRoute({
	method,
	url = "",
}: {
	method?: string;
	url?: string;
}) {
	for (const { route, pattern, names } of patterns) {
		const match = route.method === method && pattern.exec(url);
		if (!match) continue;
		const params = names.map((name, at) => [
			name,
			decodeURIComponent(match[at + 1]!),
		]);
		return { route, params: Object.fromEntries(params) };
	}
	throw new Error(`The route table has no ${method} ${url}`);
}
