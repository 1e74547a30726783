import type { Route, RouteResponse } from "@lidlift/core/http/define-route";
import { applyOnce } from "../features/edits/apply-once";
import { retryConflicts } from "../features/edits/retry-conflicts";
import { readEditHeaders } from "./edit-headers";
import type { Call, Endpoint } from "./endpoint";

/** For an edit route with slow work, such as decoding a picture. `prepare` runs first, and holds no connection or lock. */
export function handlePreparedEdit<R extends Route & { edit: true }, Prepared>(
	route: R,
	prepare: (call: Call<Route>) => Promise<Prepared>,
	run: (call: Call<R>, prepared: Prepared) => Promise<RouteResponse<R>>,
): Endpoint {
	return {
		// Without `edit`, the router opens no transaction around this handler.
		route: { ...route, edit: undefined },
		async run(call: Call<Route>) {
			const editHeaders = readEditHeaders(call.request);
			const prepared = await prepare(call);
			return retryConflicts(() =>
				applyOnce(call.db, call.viewer.id, editHeaders, (edit) =>
					run(
						{ ...call, edit, db: edit.db, viewer: edit.viewer } as never,
						prepared,
					),
				),
			);
		},
	};
}
