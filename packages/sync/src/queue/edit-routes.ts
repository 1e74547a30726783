import { collectionRoutes } from "@lidlift/core/collection-routes";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import { guestRoutes } from "@lidlift/core/guests/routes";
import type { CheckedInput, RouteInput } from "@lidlift/core/http/define-route";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";

const routes = {
	...shelfRoutes,
	...gameRoutes,
	...playRoutes,
	...guestRoutes,
	offerPlays: friendRoutes.offerPlays,
	...photoRoutes,
	...collectionRoutes,
};
type Routes = typeof routes;

export type EditName = {
	[Name in keyof Routes]: Routes[Name] extends { edit: true } ? Name : never;
}[keyof Routes];

export const editRoutes: Pick<Routes, EditName> = routes;

/** A file waits in the queue as a data URI. */
type Photo<Name extends EditName> = Routes[Name] extends { file: object }
	? { photo: string }
	: unknown;

export type EditInput<Name extends EditName> = RouteInput<Routes[Name]> &
	Photo<Name>;

export type CheckedEditInput<Name extends EditName> = CheckedInput<
	Routes[Name]
> &
	Photo<Name>;
