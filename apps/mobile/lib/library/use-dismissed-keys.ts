import { useDeviceValue } from "./use-device-value";

interface DismissedKeys {
	/** Undefined until storage has been read. */
	keys: readonly string[] | undefined;
	dismissKey: (key: string) => void;
}

const NO_KEYS: string[] = [];

/** Without zod, which the tab bar's badge would otherwise load before the first screen. */
function parseKeys(stored: unknown): string[] | undefined {
	return Array.isArray(stored) ? stored.map(String) : undefined;
}

/** The suggestions that the user has dismissed on this device, stored under `storageName`. */
export function useDismissedKeys(storageName: string): DismissedKeys {
	const { value, loaded, update } = useDeviceValue(storageName, parseKeys);
	return {
		keys: loaded ? (value ?? NO_KEYS) : undefined,
		dismissKey: (key) => update((keys) => [...(keys ?? []), key]),
	};
}
