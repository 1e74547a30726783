import { healthRoutes } from "@lidlift/core/http/health-routes";
import { handle, type Endpoint } from "./endpoint";

export const healthRouter: Endpoint[] = [
	handle(healthRoutes.checkHealth, async ({ db }) => {
		await db.sequelize.authenticate();
		return { ok: true as const };
	}),
];
