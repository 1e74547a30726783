import { useEffect, useLayoutEffect, useState, type ReactNode } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import type { OverlayProps } from "../lib/overlay-props";

/** Excludes menus. */
let mountedOverlayCount = 0;

/**
 * Renders `children` above the whole app while it is mounted.
 *
 * On iOS a Modal is a view controller. UIKit ignores a second presentation from the same
 * controller, and dismisses the child instead of a controller that is presenting one. So only the
 * first overlay is a Modal there; menus and further overlays are plain views in the window.
 */
export function Overlay({
	label,
	isMenu = false,
	onRequestClose,
	children,
}: OverlayProps): ReactNode {
	const [isFirst] = useState(mountedOverlayCount === 0);
	useEffect(() => {
		if (isMenu) return;
		mountedOverlayCount++;
		return () => {
			mountedOverlayCount--;
		};
	}, [isMenu]);

	// KeyboardAvoidingView ignores a keyboard that opened before it mounted, so that one would cover `children`.
	useLayoutEffect(() => Keyboard.dismiss(), []);

	// Inside a tab, the inherited insets include the tab bar, which an overlay covers.
	const content = <SafeAreaProvider>{children}</SafeAreaProvider>;
	if (Platform.OS === "ios" && (isMenu || !isFirst))
		return <FullWindowOverlay>{content}</FullWindowOverlay>;
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={["portrait", "landscape"]}
			aria-label={label}
			onRequestClose={onRequestClose}
		>
			{content}
		</Modal>
	);
}
