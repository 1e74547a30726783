import { operatorRoutes } from "./account/operator/routes";
import { catalogRoutes } from "./catalog/routes";
import { collectionRoutes } from "./collection-routes";
import { exportRoutes } from "./export/routes";
import { friendRoutes } from "./friends/routes";
import { gameRoutes } from "./games/routes";
import { guestRoutes } from "./guests/routes";
import { householdRoutes } from "./household/routes";
import { healthRoutes } from "./http/health-routes";
import { openApiRoutes } from "./http/openapi-routes";
import { importRoutes } from "./imports/routes";
import { linkRoutes } from "./links/routes";
import { membershipRoutes } from "./membership/routes";
import { moderationRoutes } from "./moderation/routes";
import { nightRoutes } from "./nights/routes";
import { notificationRoutes } from "./notifications/routes";
import { photoRoutes } from "./photos/routes";
import { playRoutes } from "./plays/routes";
import { profileRoutes } from "./profile/routes";
import { rulesRoutes } from "./rules/routes";
import { scanRoutes } from "./scan/routes";
import { sharedPageRoutes } from "./shared-pages/routes";
import { shelfRoutes } from "./shelf/routes";
import { authRoutes } from "./sign-in/routes";
import { storageRoutes } from "./storage/routes";
import { syncRoutes } from "./sync/routes";

/** Every route of the API. The app imports one noun's routes at a time, to keep its first download small. */
export const routeTable = {
	...healthRoutes,
	...openApiRoutes,
	...operatorRoutes,
	...authRoutes,
	...profileRoutes,
	...scanRoutes,
	...catalogRoutes,
	...gameRoutes,
	...shelfRoutes,
	...playRoutes,
	...guestRoutes,
	...collectionRoutes,
	...photoRoutes,
	...syncRoutes,
	...friendRoutes,
	...nightRoutes,
	...linkRoutes,
	...sharedPageRoutes,
	...notificationRoutes,
	...householdRoutes,
	...membershipRoutes,
	...rulesRoutes,
	...importRoutes,
	...exportRoutes,
	...storageRoutes,
	...moderationRoutes,
};
