import type { AxiosAdapter, InternalAxiosRequestConfig } from "axios";
import { ApiError } from "@lidlift/core/http/api-error";
import { checkInput } from "@lidlift/core/http/check-input";
import type { Route } from "@lidlift/core/http/define-route";
import {
	editHeaders,
	PROFILE_HEADER,
	SERVER_TIME_HEADER,
} from "@lidlift/core/http/headers";
import { oneAtATime } from "@lidlift/sync/one-at-a-time";
import { findRoute } from "./find-route";
import type { Call, FakeEndpoint } from "./handle";
import { createMemoryStore, runTransaction } from "./memory-store";
import { perWorld, type World } from "./world";

/** Besides edits, these routes await the store between their checks and their writes. */
const ASYNC_WRITE_PATH = /^\/(households|membership|profile)\b/;

const outcomesIn = perWorld(() => new Map<string, unknown>());
const getWriteMutex = perWorld(oneAtATime);

/** As over a wire, so that caller and server never share an object. */
const copy = (value: unknown) => value && JSON.parse(JSON.stringify(value));

function identify(world: World, route: Route, header: Call["header"]) {
	const token = header("Authorization")?.replace("Bearer ", "") ?? "";
	const email = world.sessions.get(token);
	const viewer = world.profiles.get(world.accounts.get(email ?? "") ?? "");
	const isSomeoneElse = (header(PROFILE_HEADER) ?? viewer?.id) !== viewer?.id;
	if (route.access !== "public" && (!email || isSomeoneElse))
		throw new ApiError(401, "signed_out", "Sign in to continue");
	if (!route.access && !viewer)
		throw new ApiError(403, "no_profile", "Choose your name and handle first");
	return { token, email, viewer };
}

function readBody(data: unknown) {
	if (typeof data === "string") return { body: JSON.parse(data) };
	if (!data) return {};
	// React Native's FormData has getParts in place of an iterator.
	const form = data as FormData & { getParts?(): { fieldName: string }[] };
	const names = form.getParts?.().map((part) => part.fieldName) ?? [
		...form.keys(),
	];
	const { file, ...body } = Object.fromEntries(
		names.map((name) => [name, form.getAll(name)[0]]),
	);
	return { file, body };
}

async function answer(
	world: World,
	endpoints: FakeEndpoint[],
	request: InternalAxiosRequestConfig,
	reply: Call["reply"],
) {
	const header = (name: string) => request.headers.get(name)?.toString();
	const { route, params } = findRoute(request);
	const endpoint = endpoints.findLast((one) => one.route === route);
	if (!endpoint)
		throw new ApiError(
			501,
			"unavailable",
			`The fake server lacks ${route.method} ${route.path}`,
		);

	const caller = identify(world, route, header);
	const { body, file } = readBody(request.data);
	const input = checkInput(route, { params, query: request.params, body });
	const editId = header(editHeaders.id);
	const edit = {
		store: createMemoryStore(world),
		viewer: caller.viewer,
		stamp: Math.min(Number(header(editHeaders.stamp) ?? Infinity), world.now()),
		receivedAt: world.now(),
		wasQueued: editId !== undefined,
		intendedShelfId: header(editHeaders.shelfId),
		baseNoteHash: Number(header(editHeaders.baseNoteHash)) || undefined,
	};
	const call = { ...input, ...caller, world, file, edit, header, reply };
	const run = async () => copy(await endpoint.run(call as never));
	if (!route.edit && !ASYNC_WRITE_PATH.test(route.path)) return run();

	return getWriteMutex(world)(async () => {
		if (!route.edit) return run();
		const editKey = `${caller.viewer?.id} ${editId}`;
		const outcomes = outcomesIn(world);
		if (!editId || !outcomes.has(editKey))
			outcomes.set(editKey, await runTransaction(world, run));
		return outcomes.get(editKey);
	});
}

/** An axios adapter that answers as the real server's HTTP layer does. */
export function serve(world: World, endpoints: FakeEndpoint[]): AxiosAdapter {
	return async (config) => {
		const reply: Call["reply"] = { headers: {} };
		const data = await answer(world, endpoints, config, reply).catch(
			(error) => {
				if (!(error instanceof ApiError)) console.error(error);
				reply.status = error.status ?? 500;
				return { code: error.code ?? "unavailable", message: error.message };
			},
		);
		const usual =
			data === undefined ? 204 : (findRoute(config).route.status ?? 200);
		const status = reply.status ?? usual;
		return {
			config,
			status,
			statusText: "",
			data: status === 304 || status === 204 ? "" : data,
			headers: {
				...reply.headers,
				[SERVER_TIME_HEADER.toLowerCase()]: String(world.now()),
			},
		};
	};
}
