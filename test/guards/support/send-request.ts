import type { Route } from "@lidlift/core/http/define-route";
import { unzip } from "../../support/exports";

export interface RequestInput {
	params?: Record<string, unknown>;
	query?: Record<string, unknown>;
	body?: object;
	file?: File;
	headers?: Record<string, string>;
	/** Sent unchanged, instead of `body` and `file`. */
	rawBody?: string | Blob;
}

export interface RawResponse {
	status: number;
	/** For a zip, the content of its files. */
	text: string;
}

/** A request that has no response after this long counts as a hang. */
const RESPONSE_TIMEOUT_MS = 90_000;

function serializeValue(value: unknown): string {
	return typeof value === "string" ? value : JSON.stringify(value);
}

function buildUrl(serverUrl: string, route: Route, input: RequestInput): URL {
	const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
		// The UTF-8 round trip replaces lone surrogates, on which encodeURIComponent throws.
		const bytes = Buffer.from(serializeValue(input.params?.[name]));
		return encodeURIComponent(bytes.toString());
	});
	const url = new URL(`${serverUrl}/api${path}`);
	for (const [name, value] of Object.entries(input.query ?? {})) {
		for (const element of [value].flat())
			url.searchParams.append(name, serializeValue(element));
	}
	return url;
}

function buildBody({ body, file, rawBody }: RequestInput) {
	if (rawBody !== undefined) return rawBody;
	if (file) {
		const form = new FormData();
		for (const [name, value] of Object.entries(body ?? {}))
			form.append(name, serializeValue(value));
		form.append("file", file);
		return form;
	}
	return body && new Blob([JSON.stringify(body)], { type: "application/json" });
}

async function readText(response: Response): Promise<string> {
	if (response.headers.get("Content-Type") !== "application/zip")
		return response.text();
	const files = await unzip(Buffer.from(await response.arrayBuffer()));
	return Object.values(files).join("\n");
}

/** Unlike the API client, sends values of any type and resolves for every status. It follows no redirect. */
export async function sendRequest(
	server: { url: string },
	caller: { token: string } | null,
	route: Route,
	input: RequestInput,
): Promise<RawResponse> {
	const response = await fetch(buildUrl(server.url, route, input), {
		method: route.method.toUpperCase(),
		headers: {
			...(caller && { Authorization: `Bearer ${caller.token}` }),
			...input.headers,
		},
		body: buildBody(input),
		redirect: "manual",
		signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
	});
	return { status: response.status, text: await readText(response) };
}
