import type { StoreEdit } from "@lidlift/api/features/edits/apply-once";
import type {
	CheckedInput,
	Route,
	RouteResponse,
} from "@lidlift/core/http/define-route";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Upload } from "@lidlift/sync/api-client";
import type { World } from "./world";

export interface Caller {
	world: World;
	/** Missing only on routes whose `access` allows that. */
	viewer: Profile;
}

export interface Call extends Caller {
	email: string;
	token: string;
	file?: Upload;
	edit: StoreEdit;
	header(name: string): string | undefined;
	/** To change the answer's status or add a header. */
	reply: { status?: number; headers: Record<string, string> };
}

export interface FakeEndpoint {
	route: Route;
	run(call: never): unknown;
}

/** Only edit routes run in a transaction, so any other handler refuses before it writes. */
export function handle<R extends Route>(
	route: R,
	run: (
		call: Call & CheckedInput<R>,
	) => RouteResponse<R> | Promise<RouteResponse<R>>,
): FakeEndpoint {
	return { route, run };
}
