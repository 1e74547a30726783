import type { Endpoint } from "./http/endpoint";
import { authRouter } from "./routers/auth";
import { catalogRouter } from "./routers/catalog";
import { exportRouter } from "./routers/export";
import { friendRouter } from "./routers/friends";
import { gameRouter } from "./routers/games";
import { healthRouter } from "./routers/health";
import { householdRouter } from "./routers/households";
import { importRouter } from "./routers/imports";
import { membershipRouter } from "./routers/membership";
import { openApiRouter } from "./routers/openapi";
import { photoRouter } from "./routers/photos";
import { playRouter } from "./routers/plays";
import { profileRouter } from "./routers/profile";
import { rulesRouter } from "./routers/rules";
import { scanRouter } from "./routers/scans";
import { shelfRouter } from "./routers/shelf";
import { syncRouter } from "./routers/sync";

// In matching order: /games/barcode/:code stands before the routes under /games/:id.
export const endpoints: Endpoint[] = [
	...healthRouter,
	...openApiRouter,
	...authRouter,
	...profileRouter,
	...scanRouter,
	...catalogRouter,
	...gameRouter,
	...shelfRouter,
	...playRouter,
	...photoRouter,
	...syncRouter,
	...friendRouter,
	...householdRouter,
	...membershipRouter,
	...rulesRouter,
	...importRouter,
	...exportRouter,
];
