import { colorScheme } from "nativewind";
import type { Scheme } from "./colors";

export function forceScheme(scheme: Scheme | null): void {
	colorScheme.set(scheme ?? "system");
}
