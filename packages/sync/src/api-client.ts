import {
	create as createAxios,
	isCancel,
	type AxiosInstance,
	type AxiosRequestConfig,
	type AxiosResponse,
	type InternalAxiosRequestConfig,
} from "axios";
import { ApiError } from "@lidlift/core/http/api-error";
import type {
	Route,
	RouteInput,
	RouteResponse,
} from "@lidlift/core/http/define-route";

interface NativeFile {
	uri: string;
	name: string;
	type: string;
}

/** A Blob, or on a phone a `file:` or `data:` URI. */
export type Upload = Blob | NativeFile;

/** Sends the request in `config` as a multipart form of `fields` and `file`. */
export type DiskUploader = (
	config: InternalAxiosRequestConfig,
	file: NativeFile,
	fields: Record<string, string>,
) => Promise<AxiosResponse>;

export type CallInput<R extends Route> = RouteInput<R> & { file?: Upload };

type CallOptions = Pick<
	AxiosRequestConfig,
	"headers" | "signal" | "timeout" | "responseType" | "onUploadProgress"
>;

export interface ApiClient {
	/** Resolves to the route's answer. Rejects with an ApiError, or with NoConnection. */
	call<R extends Route>(
		route: R,
		input: CallInput<R>,
		options?: CallOptions,
	): Promise<RouteResponse<R>>;
	/** The same, for a caller that needs the status or headers. */
	send<R extends Route>(
		route: R,
		input: CallInput<R>,
		options?: CallOptions,
	): Promise<AxiosResponse<RouteResponse<R>>>;
}

interface ApiClientOptions extends Pick<AxiosRequestConfig, "adapter"> {
	/** Empty for the page's own origin. */
	serverUrl: string;
	/** Without a token, the browser's cookie names the person. */
	getToken?: () => string | null | Promise<string | null>;
	/** Replaces FormData for an upload with a `file:` URI. */
	uploadFromDisk?: DiskUploader;
}

/** No answer came. The request may or may not have been carried out. */
export class NoConnection extends Error {
	constructor(cause: unknown) {
		super("You're offline", { cause });
		this.name = "NoConnection";
	}
}

const TIMEOUT_MS = 30_000;

export function pathOf(
	route: Route,
	params: Record<string, unknown> = {},
): string {
	const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
		encodeURIComponent(String(params[name])),
	);
	return `/api${path}`;
}

function serializeFields(body: object): Record<string, string> {
	return Object.fromEntries(
		Object.entries(body)
			.filter(([, value]) => value !== undefined)
			.map(([name, value]) => [
				name,
				typeof value === "string" ? value : JSON.stringify(value),
			]),
	);
}

function getUploadConfig(
	body: object,
	file: Upload,
	uploadFromDisk: DiskUploader | undefined,
): AxiosRequestConfig {
	const fields = serializeFields(body);
	if (uploadFromDisk && "uri" in file && file.uri.startsWith("file:"))
		return { adapter: (config) => uploadFromDisk(config, file, fields) };
	const form = new FormData();
	for (const [name, value] of Object.entries(fields)) form.append(name, value);
	form.append("file", file as Blob);
	return { data: form };
}

function toRefusal({
	status,
	data,
}: AxiosResponse<Partial<ApiError> | undefined>): ApiError {
	return new ApiError(
		status,
		data?.code ?? "unavailable",
		data?.message ?? "Lidlift can't answer right now. Try again in a moment.",
	);
}

export function createApiClient({
	serverUrl,
	getToken,
	adapter,
	uploadFromDisk,
}: ApiClientOptions): ApiClient {
	// Created at the first request, so that the first screen does not wait for axios to load.
	let http: AxiosInstance | undefined;

	const send: ApiClient["send"] = async (route, input, options = {}) => {
		const { params, query, body, file } = input as {
			params?: Record<string, unknown>;
			query?: object;
			body?: object;
			file?: Upload;
		};
		const token = await getToken?.();
		http ??= createAxios({ baseURL: serverUrl, validateStatus: null, adapter });
		const response = await http
			.request({
				// A large file on a slow line may take as long as it needs.
				timeout: file || route.download ? 0 : TIMEOUT_MS,
				...options,
				method: route.method,
				url: pathOf(route, params),
				params: query,
				...(file
					? getUploadConfig(body ?? {}, file, uploadFromDisk)
					: { data: body }),
				withCredentials: !getToken,
				headers: {
					...(token && { Authorization: `Bearer ${token}` }),
					// React Native needs the type named; elsewhere axios replaces it.
					...(file && { "Content-Type": "multipart/form-data" }),
					...options.headers,
				},
			})
			.catch((error: unknown) => {
				throw isCancel(error) ? error : new NoConnection(error);
			});
		if (response.status >= 400) throw toRefusal(response);
		return response;
	};

	return {
		send,
		call: async (route, input, options) =>
			(await send(route, input, options)).data,
	};
}
