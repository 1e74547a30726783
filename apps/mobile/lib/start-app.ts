import { restoreSession } from "./session";
import { applySystemFormats } from "./system-formats";
import { restoreTheme } from "./theme";

/** Call it before the first render, so that storage is read while the router's modules are evaluated. */
export function startApp(): void {
	applySystemFormats();
	void restoreTheme();
	void restoreSession();
}
