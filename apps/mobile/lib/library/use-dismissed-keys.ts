import { z } from "zod";
import { useDeviceValue } from "./use-device-value";

interface DismissedKeys {
	/** Undefined until storage has been read. */
	keys: readonly string[] | undefined;
	dismissKey: (key: string) => void;
}

const keysShape = z.array(z.string());
const NO_KEYS: string[] = [];

function parseKeys(stored: unknown): string[] | undefined {
	return keysShape.safeParse(stored).data;
}

/** The suggestions that the user has dismissed on this device, stored under `storageName`. */
export function useDismissedKeys(storageName: string): DismissedKeys {
	const { value, loaded, update } = useDeviceValue(storageName, parseKeys);
	return {
		keys: loaded ? (value ?? NO_KEYS) : undefined,
		dismissKey: (key) => update((keys) => [...(keys ?? []), key]),
	};
}
