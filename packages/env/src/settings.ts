import { createEnv } from "@t3-oss/env-core";
import { z } from "zod";
import { storeSettings } from "./store-settings";

function address(protocol: RegExp, example: string): z.ZodURL {
	return z.url({ protocol, error: `must be an address such as ${example}` });
}

function wholeNumber(max: number): z.ZodCoercedNumber {
	const message = `must be a whole number from 0 to ${max}`;
	return z.coerce
		.number(message)
		.int(message)
		.min(0, message)
		.max(max, message);
}

const proxyAddress = z.union([
	z.enum(["loopback", "linklocal", "uniquelocal"]),
	z.ipv4(),
	z.ipv6(),
	z.cidrv4(),
	z.cidrv6(),
]);

const NOT_PROXIES =
	"must be the number of proxies, or a list of their addresses such as loopback,10.0.0.0/8";

const proxies = z
	.string()
	.transform((text) =>
		/^\d+$/.test(text) ? Number(text) : text.split(/\s*,\s*/),
	)
	.refine(
		(value) =>
			typeof value === "number" ||
			z.array(proxyAddress).safeParse(value).success,
		NOT_PROXIES,
	);

const shape = {
	DATABASE_URL: address(
		/^postgres(ql)?$/,
		"postgres://user:password@host:5432/lidlift",
	),
	PORT: wholeNumber(65_535),
	LISTEN_ADDRESS: z
		.union([z.ipv4(), z.ipv6()], "must be an IP address")
		.optional(),
	PUBLIC_URL: address(/^https?$/, "https://lidlift.example.com")
		.regex(/^\w+:\/\/[^/?#]+\/?$/, "must have no path")
		.transform((url) => new URL(url).origin),
	AUTH_SECRET: z.string().min(32, "must have at least 32 characters"),
	SMTP_URL: address(/^smtps?$/, "smtps://user:password@host:465"),
	MAIL_FROM: z
		.string()
		.regex(/^.*\S@\S.*$/, "must be a sender such as Lidlift <hi@example.com>"),
	OPERATOR_NAME: z.string().optional(),
	OPERATOR_ADDRESS: z.string().optional(),
	OPERATOR_EMAIL: z
		.email("must be an email address such as ops@example.com")
		.optional(),
	// Covers a proxy on this host or its private network. A client on the internet has none of these addresses.
	TRUST_PROXY: proxies.prefault("loopback,linklocal,uniquelocal"),
	OIDC_ISSUER: address(/^https?$/, "https://id.example.com").optional(),
	OIDC_CLIENT_ID: z.string().optional(),
	OIDC_CLIENT_SECRET: z.string().optional(),
	OIDC_NAME: z.string().optional(),
	...storeSettings,
	BGG_API_TOKEN: z.string().optional(),
	BGG_API_URL: address(
		/^https?$/,
		"https://boardgamegeek.com/xmlapi2/",
	).default("https://boardgamegeek.com/xmlapi2/"),
	BGG_REQUEST_GAP_MS: wholeNumber(3_600_000).default(5_000),
};

type SettingName = keyof typeof shape;

/** If any of `names` is set, all of them are required, and so are `alsoRequired`. */
const SETTING_GROUPS: { names: SettingName[]; alsoRequired?: SettingName[] }[] =
	[
		{ names: ["OIDC_ISSUER", "OIDC_CLIENT_ID", "OIDC_CLIENT_SECRET"] },
		{
			names: ["APPLE_CLIENT_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"],
			alsoRequired: ["APPLE_TEAM_ID"],
		},
		{ names: ["IOS_BUNDLE_ID"], alsoRequired: ["APPLE_TEAM_ID"] },
		{ names: ["ANDROID_PACKAGE", "ANDROID_CERT_FINGERPRINTS"] },
	];

export type Settings = Readonly<z.output<z.ZodObject<typeof shape>>>;

export type SettingsSource = Record<string, string | undefined>;

/** Throws one line that names each missing or wrong setting, and never its value. */
export function readSettings(source: SettingsSource): Settings {
	const settings = createEnv({
		server: shape,
		runtimeEnv: { ...source },
		emptyStringAsUndefined: true,
		onValidationError: (issues) => {
			const faults = new Map<string, string>();
			for (const { path, message } of issues) {
				const name = String(path?.[0]);
				if (!faults.has(name))
					faults.set(name, `${name} ${source[name] ? message : "is not set"}`);
			}
			throw new Error([...faults.values()].join("; "));
		},
	});
	for (const { names, alsoRequired = [] } of SETTING_GROUPS) {
		const given = names.find((name) => settings[name]);
		const missing = [...names, ...alsoRequired].find((name) => !settings[name]);
		if (given && missing) throw new Error(`${missing} is needed with ${given}`);
	}
	return settings;
}

/** OPERATOR_EMAIL, or else the address in MAIL_FROM. */
export function getOperatorEmail({
	OPERATOR_EMAIL,
	MAIL_FROM,
}: Settings): string {
	return (
		OPERATOR_EMAIL ??
		(/<([^<>]+)>\s*$/.exec(MAIL_FROM)?.[1] ?? MAIL_FROM).trim()
	);
}
