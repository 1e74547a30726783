import {
	collectionEdits,
	collections,
} from "@lidlift/core/collection-registry";
import {
	collectionRoutes,
	getListRouteName,
} from "@lidlift/core/collection-routes";
import type { Route } from "@lidlift/core/http/define-route";
import type { Call, Endpoint } from "../../http/endpoint";
import { RawReply } from "../../http/raw-reply";
import type { Edit } from "../edits/apply-once";
import { readRecordPageJson } from "./repository";
import { recordActions, type RecordInput } from "./service";

function getRoute(name: string): Route {
	return collectionRoutes[name as keyof typeof collectionRoutes];
}

export const collectionRouter: Endpoint[] = [
	...collections.map((collection) => ({
		route: getRoute(getListRouteName(collection)),
		run: async ({
			db,
			viewer,
			query,
		}: Call<typeof collectionRoutes.listGuests>) =>
			new RawReply(
				await readRecordPageJson(db, viewer, collection, query.cursor),
			),
	})),
	...[...collectionEdits].map(([name, { collection, action }]) => ({
		route: getRoute(name),
		run: (call: RecordInput & { edit: Edit }) =>
			recordActions[action](call.edit, collection, call),
	})),
];
