import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import { useBrowserExitGuard } from "../lib/use-browser-exit-guard";
import { Dialog } from "./dialog";

interface DiscardGuard {
	/** For an exit that is not a navigation, such as closing a sheet. Calls `exit` at once if nothing is unsaved. */
	requestExit: (exit: () => void) => void;
	/** Must be rendered inside the form. */
	dialog: ReactNode;
}

/** While `hasUnsavedInput`, asks before the screen is left by a button, a gesture or the browser. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	const [pendingExit, setPendingExit] = useState<() => void>();

	function requestExit(exit: () => void) {
		if (hasUnsavedInput) setPendingExit(() => exit);
		else exit();
	}

	function confirmExit() {
		setPendingExit(undefined);
		pendingExit?.();
	}

	// A covered screen cannot show the dialog, so it must not block.
	const isEnabled = hasUnsavedInput && isFocused;
	usePreventRemove(isEnabled, ({ data }) =>
		requestExit(() => navigation.dispatch(data.action)),
	);
	useBrowserExitGuard(isEnabled, requestExit);

	return {
		requestExit,
		dialog: (
			<Dialog
				open={pendingExit !== undefined}
				danger
				title="Discard what you typed?"
				message="It hasn't been saved."
				confirmLabel="Discard"
				cancelLabel="Keep editing"
				onConfirm={confirmExit}
				onClose={() => setPendingExit(undefined)}
			/>
		),
	};
}
