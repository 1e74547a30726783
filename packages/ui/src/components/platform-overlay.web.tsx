import { useEffect, useState, type ReactNode } from "react";
import { Modal } from "react-native";
import type { OverlayProps } from "../lib/overlay-props";

export function Overlay({
	label,
	onRequestClose,
	children,
}: OverlayProps): ReactNode {
	// Modal restores the focus too, but records it after an `autoFocus` field has taken it.
	const [opener] = useState(document.activeElement as HTMLElement | null);
	useEffect(
		() => () => {
			if (document.activeElement === document.body) opener?.focus();
		},
		[opener],
	);

	return (
		<Modal transparent aria-label={label} onRequestClose={onRequestClose}>
			{children}
		</Modal>
	);
}
