import { z } from "zod";
import { useDeviceValue } from "@/lib/library/use-device-value";

interface DismissedKeys {
	/** Undefined until storage has been read. */
	keys: readonly string[] | undefined;
	dismissKey: (key: string) => void;
}

const keysShape = z.array(z.string());
const NO_KEYS: string[] = [];

/** The suggestions that the user has dismissed on this device, stored under `storageName`. */
export function useDismissedKeys(storageName: string): DismissedKeys {
	const { value, loaded, save } = useDeviceValue(storageName, keysShape);
	const keys = value ?? NO_KEYS;
	return {
		keys: loaded ? keys : undefined,
		dismissKey: (key) => void save([...keys, key]),
	};
}
