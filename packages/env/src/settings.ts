import { createEnv } from "@t3-oss/env-core";
import { z } from "zod";

const shape = {
	DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
	PORT: z.coerce.number().int().min(0).max(65_535),
	PUBLIC_URL: z.url({ protocol: /^https?$/ }),
	AUTH_SECRET: z.string().min(32),
	SMTP_URL: z.url({ protocol: /^smtps?$/ }),
	MAIL_FROM: z.string(),
	BGG_API_TOKEN: z.string().optional(),
	BGG_API_URL: z.url().default("https://boardgamegeek.com/xmlapi2/"),
	BGG_REQUEST_GAP_MS: z.coerce.number().int().min(0).default(5_000),
};

export type Settings = Readonly<z.output<z.ZodObject<typeof shape>>>;

export function readSettings(
	source: Record<string, string | undefined>,
): Settings {
	return createEnv({
		server: shape,
		runtimeEnv: { ...source },
		emptyStringAsUndefined: true,
	});
}
