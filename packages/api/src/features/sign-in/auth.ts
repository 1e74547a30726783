import { betterAuth, type BetterAuthOptions } from "better-auth";
import { bearer } from "better-auth/plugins/bearer";
import { emailOTP } from "better-auth/plugins/email-otp";
import pg from "pg";
import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import { oncePerServer, type Context } from "../../context";
import { keyedHash } from "../../keyed-hash";
import { MAX_ATTEMPTS_PER_HOUR } from "./code-attempts";

const DAY_SECONDS = 24 * 60 * 60;

/** In seconds. A session that is used `updateAge` after its last renewal is extended to `expiresIn`. */
export const SESSION_LIFETIME = {
	expiresIn: 90 * DAY_SECONDS,
	updateAge: DAY_SECONDS,
};

function openPool({ dbClientOptions, log, onClose }: Context): pg.Pool {
	const pool = new pg.Pool({ ...dbClientOptions, max: 4 });
	// Unheard, the error of a cut connection would end the process. The pool listens only while a client is idle.
	pool.on("connect", (client) => client.on("error", () => {}));
	pool.on("error", (error) => log.warn({ err: error }, "connection lost"));
	onClose(() => pool.end());
	return pool;
}

export const authOptionsOf = oncePerServer((context) => {
	const { settings, log } = context;
	const hash = async (text: string): Promise<string> =>
		keyedHash(settings, text);

	return {
		baseURL: settings.PUBLIC_URL,
		secret: settings.AUTH_SECRET,
		database: openPool(context),
		user: { modelName: "auth_users" },
		session: { modelName: "auth_sessions", ...SESSION_LIFETIME },
		account: { modelName: "auth_provider_accounts", encryptOAuthTokens: true },
		verification: {
			modelName: "auth_verifications",
			storeIdentifier: { hash },
		},
		// Calls through auth.api skip this limiter, so the services keep their own.
		rateLimit: { enabled: false },
		telemetry: { enabled: false },
		// The further arguments can hold tokens and addresses.
		logger: { log: (level, message) => log[level](message) },
		advanced: {
			cookiePrefix: "lidlift",
			useSecureCookies: settings.PUBLIC_URL.startsWith("https:"),
			// It would believe any X-Forwarded-For.
			ipAddress: { disableIpTracking: true },
			database: { generateId: "uuid", joins: true, validateSchema: false },
		},
		plugins: [
			emailOTP({
				expiresIn: signInLimits.codeMinutes * 60,
				// better-auth counts all clients together, so consumeAttempt enforces the lower limit for each.
				allowedAttempts: MAX_ATTEMPTS_PER_HOUR,
				storeOTP: { hash },
				// It would report success for mail that failed, so mailSignInCode sends the code.
				sendVerificationOTP: () =>
					Promise.reject(new Error("Codes go out through mailSignInCode")),
			}),
			// Tokens are stored in clear, so only one with our signature counts.
			bearer({ requireSignature: true }),
		],
	} satisfies BetterAuthOptions;
});

export const authOf = oncePerServer((context) =>
	betterAuth(authOptionsOf(context)),
);
