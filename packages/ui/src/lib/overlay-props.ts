import type { ReactNode } from "react";

export interface OverlayProps {
	label: string;
	/** True if the overlay closes in the same event that opens a sheet or a system picker. */
	isMenu?: boolean;
	/** Called on Android's Back button and on the Escape key. */
	onRequestClose: () => void;
	children: ReactNode;
}
