import { z } from "zod";
import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import { readStoredJson, writeStoredJson } from "@/lib/stored-json";

const STORAGE_KEY = "pending-code";

const storedCodeSchema = z.object({
	email: z.string(),
	/** The code confirms an address that a sign-in provider has not verified. */
	isForProvider: z.boolean().optional(),
	linkToken: z.string().optional(),
	expiresAt: z.number(),
});

export type PendingCode = Omit<z.output<typeof storedCodeSchema>, "expiresAt">;

/** Persisted, because the page may reload or the app be killed while the user reads their mail. */
export function storePendingCode(pendingCode: PendingCode): void {
	const expiresAt = Date.now() + signInLimits.codeMinutes * 60_000;
	writeStoredJson(STORAGE_KEY, { ...pendingCode, expiresAt });
}

export function clearPendingCode(): void {
	writeStoredJson(STORAGE_KEY, undefined);
}

/** The unexpired, unused code that was requested from this device, if any. */
export async function readPendingCode(): Promise<PendingCode | undefined> {
	const stored = await readStoredJson(STORAGE_KEY, storedCodeSchema);
	if (stored && stored.expiresAt > Date.now()) return stored;
	clearPendingCode();
	return undefined;
}
