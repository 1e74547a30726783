import { getRandomValues } from "expo-crypto";

/** A version 4 UUID. Browsers keep their own randomUUID from a page on plain HTTP, as on a home network. */
export function newId(): string {
	const random = getRandomValues(new Uint8Array(36));
	return "xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx".replace(
		/[xv]/g,
		(digit, at: number) => {
			const value = random[at] ?? 0;
			return (digit === "x" ? value % 16 : 8 + (value % 4)).toString(16);
		},
	);
}
