import type {
	AxiosAdapter,
	AxiosResponse,
	InternalAxiosRequestConfig,
} from "axios";
import { ApiError } from "@lidlift/core/http/api-error";
import type { Route } from "@lidlift/core/http/define-route";
import { findRoute } from "./find-route";

/** Which requests a fault meets: by default all of them, until it is mended. */
interface Reach {
	route?: Route;
	times?: number;
}

type Fault = (
	deliver: () => Promise<AxiosResponse>,
	config: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export type Network = ReturnType<typeof createNetwork>;

/** The line to a server, fake or real. Each fault gives back the function that mends it. */
export function createNetwork(server: AxiosAdapter) {
	const faults = new Set<Reach & { times: number; fault: Fault }>();
	const requests: { route: Route; config: InternalAxiosRequestConfig }[] = [];

	function add(fault: Fault, reach?: Reach) {
		const entry = { times: Infinity, ...reach, fault };
		faults.add(entry);
		return () => void faults.delete(entry);
	}

	const adapter: AxiosAdapter = (config) => {
		const { route } = findRoute(config);
		requests.push({ route, config });
		const met = [...faults].find(
			(one) => one.times > 0 && (one.route ?? route) === route,
		);
		if (!met) return server(config);
		met.times -= 1;
		return met.fault(() => server(config), config);
	};

	const refuse = ({ status, code, message }: ApiError, reach?: Reach) =>
		add(
			async (_, config) => ({
				config,
				status,
				statusText: "",
				headers: {},
				data: { code, message },
			}),
			reach,
		);

	return {
		adapter,
		/** Every request that was made, also those that never arrived. */
		requests,
		refuse,
		fail: (reach?: Reach) =>
			refuse(
				new ApiError(
					500,
					"unavailable",
					"Something went wrong on our side. Try again.",
				),
				reach,
			),
		disconnect: (reach?: Reach) =>
			add(() => Promise.reject(new Error("Network Error")), reach),
		/** The server does the work, and its answer never comes. */
		loseReplies: (reach?: Reach) =>
			add(
				(deliver) =>
					deliver().then(() => Promise.reject(new Error("Network Error"))),
				reach,
			),
		/** No response arrives, so a request rejects at its `timeout`, or never if it has none. */
		hang: (reach?: Reach) =>
			add(
				(_, { timeout }) =>
					new Promise((_resolve, reject) => {
						if (timeout) setTimeout(reject, timeout, new Error("Timeout"));
					}),
				reach,
			),
		/** Requests wait, for as long as the test likes, and go through once it is mended. */
		delay(reach?: Reach) {
			let release = () => {};
			const released = new Promise<void>((resolve) => (release = resolve));
			const mend = add((deliver) => released.then(deliver), reach);
			return () => {
				mend();
				release();
			};
		},
	};
}
