import { uniqBy } from "es-toolkit";
import { operatorRouter } from "./features/account/operator/router";
import { profileRouter } from "./features/account/router";
import { catalogRouter } from "./features/bgg/catalog-router";
import { collectionRouter } from "./features/collections/router";
import { exportRouter } from "./features/export/router";
import { friendRouter } from "./features/friends/router";
import { gameRouter } from "./features/games/router";
import { guestRouter } from "./features/guests/router";
import { householdRouter } from "./features/household/router";
import { importRouter } from "./features/imports/router";
import { linkRouter } from "./features/links/router";
import { membershipRouter } from "./features/membership/router";
import { moderationRouter } from "./features/moderation/router";
import { nightRouter } from "./features/nights/router";
import { notificationRouter } from "./features/notifications/router";
import { photoRouter } from "./features/photos/router";
import { playRouter } from "./features/plays/router";
import { rulesRouter } from "./features/rules/router";
import { scanRouter } from "./features/scan/router";
import { sharedPageRouter } from "./features/shared-pages/router";
import { shelfRouter } from "./features/shelf/router";
import { authRouter } from "./features/sign-in/router";
import { storageRouter } from "./features/stored-files/router";
import { syncRouter } from "./features/sync/router";
import type { Endpoint } from "./http/endpoint";
import { healthRouter } from "./http/health-router";
import { openApiRouter } from "./http/openapi-router";

// In matching order: /games/barcode/:code stands before the routes under /games/:id.
const routerEndpoints: Endpoint[] = [
	// Express tries the routes in turn, and devices poll these.
	...syncRouter,
	...healthRouter,
	...openApiRouter,
	...operatorRouter,
	...authRouter,
	...profileRouter,
	...scanRouter,
	...catalogRouter,
	...gameRouter,
	...shelfRouter,
	...playRouter,
	...guestRouter,
	...nightRouter,
	...collectionRouter,
	...photoRouter,
	...friendRouter,
	...linkRouter,
	...sharedPageRouter,
	...notificationRouter,
	...moderationRouter,
	...householdRouter,
	...membershipRouter,
	...rulesRouter,
	...importRouter,
	...exportRouter,
	...storageRouter,
];

/** Of two handlers for a route, the first applies, so a feature can replace a collection's. */
export const endpoints: Endpoint[] = uniqBy(
	routerEndpoints,
	({ route }) => `${route.method} ${route.path}`,
);
