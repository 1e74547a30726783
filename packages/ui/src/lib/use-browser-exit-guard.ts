/** Intercepts the exits that only a browser has. On a phone, every exit is a navigation action. */
export function useBrowserExitGuard(
	_isEnabled: boolean,
	_onBlocked: (resume: () => void) => void,
): void {}
