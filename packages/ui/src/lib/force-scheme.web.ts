import type { Scheme } from "./colors";

export function forceScheme(scheme: Scheme | null): void {
	document.documentElement.dataset.theme = scheme ?? "system";
	document.documentElement.style.colorScheme = scheme ?? "";
}
