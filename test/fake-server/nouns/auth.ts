import { randomInt, randomUUID } from "node:crypto";
import { ApiError } from "@lidlift/core/http/api-error";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { handle } from "../handle";
import type { World } from "../world";

export function openSession(world: World, email: string) {
	const token = randomUUID();
	world.sessions.set(token, email);
	return token;
}

export const authEndpoints = [
	handle(authRoutes.requestCode, ({ world, body }) => {
		world.codes.set(body.email, String(randomInt(100_000, 1_000_000)));
		return { expiresInMinutes: 10 };
	}),
	handle(authRoutes.createSession, ({ world, body: { email, code } }) => {
		if (world.codes.get(email) !== code)
			throw new ApiError(400, "wrong_code", "That code isn't right");
		world.codes.delete(email);
		const profile = world.profiles.get(world.accounts.get(email) ?? "") ?? null;
		return { token: openSession(world, email), profile };
	}),
	handle(authRoutes.getSession, ({ email, viewer }) => ({
		email,
		profile: viewer ?? null,
	})),
	handle(
		authRoutes.endSession,
		({ world, token }) => void world.sessions.delete(token),
	),
];
