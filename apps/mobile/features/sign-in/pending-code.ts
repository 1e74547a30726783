import { z } from "zod";
import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import { readStoredJson, writeStoredJson } from "@/lib/stored-json";

const STORAGE_KEY = "pending-code";

const pendingCodeSchema = z.object({
	email: z.string(),
	expiresAt: z.number(),
});

/** Persisted, because the page may reload or the app be killed while the user reads their mail. */
export function storePendingCode(email: string): void {
	const expiresAt = Date.now() + signInLimits.codeMinutes * 60_000;
	writeStoredJson(STORAGE_KEY, { email, expiresAt });
}

export function clearPendingCode(): void {
	writeStoredJson(STORAGE_KEY, undefined);
}

/** The address that an unexpired, unused code was sent to from this device. */
export async function readPendingCodeEmail(): Promise<string | undefined> {
	const pending = await readStoredJson(STORAGE_KEY, pendingCodeSchema);
	if (pending && pending.expiresAt > Date.now()) return pending.email;
	clearPendingCode();
	return undefined;
}
