import type { ReactNode } from "react";
import { ErrorState } from "./error-state";

export function CrashState({ onRetry }: { onRetry: () => void }): ReactNode {
	return (
		<ErrorState
			title="Something went wrong"
			cause="Lidlift couldn't draw this screen. Everything you saved is still here."
			onRetry={onRetry}
		/>
	);
}
