import { useEffect, useId, useRef, useState, type ReactNode } from "react";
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

	// A closing menu or a covered sheet's focus trap takes the focus back until this modal is shown.
	const modalRef = useRef<Modal & HTMLElement>(null);
	const [isShown, setIsShown] = useState(false);
	useEffect(() => {
		if (!isShown) return;
		modalRef.current?.querySelector<HTMLElement>("[data-autofocus]")?.focus();
	}, [isShown]);

	return (
		<Modal
			ref={modalRef}
			onShow={() => setIsShown(true)}
			transparent
			aria-label={label}
			aria-hidden={isCovered}
			onRequestClose={onRequestClose}
		>
			{children}
		</Modal>
	);
}
