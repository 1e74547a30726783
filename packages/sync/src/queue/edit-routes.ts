import type {
	CheckedInput,
	RouteInput,
} from "@lidlift/core/routes/define-route";
import { gameRoutes } from "@lidlift/core/routes/games";
import { photoRoutes } from "@lidlift/core/routes/photos";
import { playRoutes } from "@lidlift/core/routes/plays";
import { shelfRoutes } from "@lidlift/core/routes/shelf";

const routes = { ...shelfRoutes, ...gameRoutes, ...playRoutes, ...photoRoutes };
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
