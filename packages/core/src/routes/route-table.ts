import { authRoutes } from "./auth";
import { catalogRoutes } from "./catalog";
import { exportRoutes } from "./export";
import { friendRoutes } from "./friends";
import { gameRoutes } from "./games";
import { healthRoutes } from "./health";
import { householdRoutes } from "./households";
import { importRoutes } from "./imports";
import { membershipRoutes } from "./membership";
import { openApiRoutes } from "./openapi";
import { photoRoutes } from "./photos";
import { playRoutes } from "./plays";
import { profileRoutes } from "./profile";
import { rulesRoutes } from "./rules";
import { scanRoutes } from "./scans";
import { shelfRoutes } from "./shelf";
import { syncRoutes } from "./sync";

/** Every route of the API. The app imports one noun's routes at a time, to keep its first download small. */
export const routeTable = {
	...healthRoutes,
	...openApiRoutes,
	...authRoutes,
	...profileRoutes,
	...scanRoutes,
	...catalogRoutes,
	...gameRoutes,
	...shelfRoutes,
	...playRoutes,
	...photoRoutes,
	...syncRoutes,
	...friendRoutes,
	...householdRoutes,
	...membershipRoutes,
	...rulesRoutes,
	...importRoutes,
	...exportRoutes,
};
