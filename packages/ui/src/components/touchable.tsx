import { router } from "expo-router";
import type { ReactNode, Ref } from "react";
import {
	Platform,
	Pressable,
	type GestureResponderEvent,
	type PressableProps,
	type View,
} from "react-native";
// On the web, its listeners must be installed before the first press.
import "../lib/click-count";
import { cn } from "../lib/cn";
import { acceptPress } from "../lib/double-tap";

export interface TouchableProps extends Omit<
	PressableProps,
	"onPress" | "children"
> {
	/** Makes it a link to a screen of the app. */
	href?: string;
	/** How the link is followed. By default its screen opens over this one. */
	follow?: (href: string) => void;
	onPress?: () => void;
	/** Accepts fast repeated presses, as a keypad key or a stepper must. The default is true for selection roles only. */
	repeatable?: boolean;
	children?: ReactNode;
	ref?: Ref<View>;
}

const SELECTION_ROLES = new Set<unknown>([
	"checkbox",
	"switch",
	"radio",
	"tab",
]);

function opensNewTab(event: object): boolean {
	const { metaKey, ctrlKey, shiftKey } = event as Partial<MouseEvent>;
	return Boolean(metaKey || ctrlKey || shiftKey);
}

/** What every tappable thing is made of: a role, a pressed look, the keys that its role promises, and double-tap protection. */
export function Touchable({
	href,
	follow = router.push,
	onPress,
	role = href ? "link" : "button",
	repeatable = SELECTION_ROLES.has(role),
	className,
	...props
}: TouchableProps): ReactNode {
	function press(event?: GestureResponderEvent) {
		if (href && event && opensNewTab(event)) return;
		// Also for a rejected press, or the browser would load `href` as a new page.
		if (href) event?.preventDefault();
		if (!acceptPress(event, { isRepeatable: repeatable })) return;
		onPress?.();
		if (href) follow(href);
	}

	// react-native-web presses on Space for buttons alone.
	function onKeyDown(event: KeyboardEvent) {
		if (event.key !== " " || props.disabled || !SELECTION_ROLES.has(role))
			return;
		event.preventDefault();
		onPress?.();
	}

	return (
		<Pressable
			role={role}
			onPress={press}
			className={cn(
				"active:opacity-70",
				props.disabled && "opacity-50",
				className,
			)}
			{...(Platform.OS === "web" && {
				href: props.disabled ? undefined : href,
				onKeyDown,
			})}
			{...props}
		/>
	);
}
