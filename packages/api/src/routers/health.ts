import { healthRoutes } from "@lidlift/core/routes/health";
import { handle, type Endpoint } from "../http/endpoint";

export const healthRouter: Endpoint[] = [
	handle(healthRoutes.checkHealth, async ({ db }) => {
		await db.sequelize.authenticate();
		return { ok: true as const };
	}),
];
