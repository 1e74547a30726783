import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

/** Resolves to undefined if the value at `key` is missing, unreadable or fails `schema`. */
export function readStoredJson<Value>(
	key: string,
	schema: z.ZodType<Value>,
): Promise<Value | undefined> {
	return AsyncStorage.getItem(key)
		.then((json) =>
			json === null ? undefined : schema.parse(JSON.parse(json)),
		)
		.catch(() => undefined);
}

/** Best-effort backup of state that is also in memory: a full storage is ignored. An undefined `value` deletes `key`. */
export function writeStoredJson(key: string, value: unknown): void {
	const write =
		value === undefined
			? AsyncStorage.removeItem(key)
			: AsyncStorage.setItem(key, JSON.stringify(value));
	write.catch(() => undefined);
}
