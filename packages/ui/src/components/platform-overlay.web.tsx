import {
	useEffect,
	useId,
	useLayoutEffect,
	useRef,
	useState,
	type ReactNode,
} from "react";
import { Modal } from "react-native";
import type { OverlayProps } from "../lib/overlay-props";
import { createStore, useStore } from "../lib/store";

/** In mount order. */
const overlayIds = createStore<readonly string[]>([]);

export function Overlay({
	label,
	onRequestClose,
	children,
}: OverlayProps): ReactNode {
	const id = useId();
	const isCovered = useStore(overlayIds).slice(0, -1).includes(id);
	useEffect(() => {
		overlayIds.set([...overlayIds.get(), id]);
		return () =>
			overlayIds.set(overlayIds.get().filter((other) => other !== id));
	}, [id]);

	// Modal restores the focus too, but records it after an `autoFocus` field has taken it.
	const [opener] = useState(document.activeElement as HTMLElement | null);
	useEffect(
		() => () => {
			if (document.activeElement === document.body) opener?.focus();
		},
		[opener],
	);

	// A menu that closes in the same commit restores its opener's focus between these two effects.
	const autoFocusedElement = useRef<HTMLElement | null>(null);
	useLayoutEffect(() => {
		autoFocusedElement.current = document.querySelector("input:focus");
	}, []);
	useEffect(() => autoFocusedElement.current?.focus(), []);

	return (
		<Modal
			transparent
			aria-label={label}
			aria-hidden={isCovered}
			onRequestClose={onRequestClose}
		>
			{children}
		</Modal>
	);
}
