import { createHmac } from "node:crypto";
import type { Settings } from "@lidlift/env/settings";

/** A plain hash of six digits or of an address is undone by guessing. This one needs the server's secret too. */
export function keyedHash(settings: Settings, text: string): string {
	// The prefix keeps a result from ever passing for one of better-auth's signatures.
	return createHmac("sha256", `keyed-hash:${settings.AUTH_SECRET}`)
		.update(text)
		.digest("base64url");
}
