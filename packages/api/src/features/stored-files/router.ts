import { storageRoutes } from "@lidlift/core/storage/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { readStorageUsage } from "./quota";

export const storageRouter: Endpoint[] = [
	handle(storageRoutes.getStorageUsage, ({ db, viewer }) =>
		readStorageUsage(db, viewer),
	),
];
