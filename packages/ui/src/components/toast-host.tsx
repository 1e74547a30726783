import { useEffect, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStore, useStore } from "../lib/store";
import { currentToast, dismissToast } from "../lib/toast";
import { useKeyboardVisible } from "../lib/use-keyboard-visible";
import { Icon } from "./icon";
import { Rise } from "./rise";
import { Text } from "./text";
import { TextButton } from "./text-button";
import { Touchable } from "./touchable";

const icons = {
	accent: "check",
	win: "trophy",
	danger: "alert-circle-outline",
} as const;

/** Clears the tab bar, or a form's footer. */
const ABOVE_BARS = 84;
/** Clears a screen's header, for when the keyboard covers the bottom edge. */
const BELOW_HEADER = 68;

// A sheet covers the app and traps the focus, so each has a host, and the newest host shows the toast.
const hosts = createStore<readonly string[]>([]);

const styles = StyleSheet.create({
	lane: {
		position: "absolute",
		left: 12,
		right: 12,
		alignItems: "center",
		pointerEvents: "box-none",
	},
	toast: { width: "100%", maxWidth: 440 },
});

export function ToastHost({
	edge = "bottom",
}: {
	edge?: "top" | "bottom";
}): ReactNode {
	const id = useId();
	const insets = useSafeAreaInsets();
	const toast = useStore(currentToast);
	const isKeyboardVisible = useKeyboardVisible();
	const inFront = useStore(hosts).at(-1) === id;
	useEffect(() => {
		hosts.set(edge === "top" ? [...hosts.get(), id] : [id, ...hosts.get()]);
		return () => hosts.set(hosts.get().filter((host) => host !== id));
	}, [id, edge]);

	function getPosition() {
		if (edge === "top") return { top: insets.top + 10 };
		if (isKeyboardVisible) return { top: insets.top + BELOW_HEADER };
		return { bottom: insets.bottom + ABOVE_BARS };
	}

	if (!inFront) return null;
	return (
		<View role="status" style={[styles.lane, getPosition()]}>
			{toast && (
				<Rise key={toast.message} distance={8} style={styles.toast}>
					<View className="min-h-12 flex-row items-center border border-muted bg-raised pl-3">
						<Icon
							name={icons[toast.tone ?? "accent"]}
							tone={toast.tone ?? "accent"}
							size={18}
						/>
						<Text
							variant="muted"
							tone="text"
							numberOfLines={3}
							className="min-w-0 flex-1 px-2.5 py-1.5"
						>
							{toast.message}
						</Text>
						{toast.action && (
							<TextButton
								label={toast.action.label}
								onPress={() => {
									dismissToast();
									toast.action?.onPress();
								}}
							/>
						)}
						<Touchable
							aria-label="Dismiss"
							onPress={dismissToast}
							className="h-11 w-11 items-center justify-center"
						>
							<Icon name="close" tone="muted" size={16} />
						</Touchable>
					</View>
				</Rise>
			)}
		</View>
	);
}
