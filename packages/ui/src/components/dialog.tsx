import type { ReactNode } from "react";
import { Button } from "./button";
import { FieldError } from "./field-error";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface DialogProps {
	open: boolean;
	title: string;
	/** Names the consequence. */
	message: string;
	confirmLabel: string;
	cancelLabel?: string;
	danger?: boolean;
	busy?: boolean;
	error?: string | null;
	onConfirm: () => void;
	onClose: () => void;
	children?: ReactNode;
}

export function Dialog({
	message,
	confirmLabel,
	cancelLabel = "Cancel",
	danger,
	busy,
	error,
	onConfirm,
	children,
	...sheet
}: DialogProps): ReactNode {
	return (
		<Sheet
			{...sheet}
			footer={
				<>
					<Button
						label={cancelLabel}
						onPress={sheet.onClose}
						className="flex-1"
					/>
					<Button
						label={confirmLabel}
						variant={danger ? "danger" : "primary"}
						busy={busy}
						onPress={onConfirm}
						className="flex-1"
					/>
				</>
			}
		>
			<Text tone="muted">{message}</Text>
			{children}
			<FieldError message={error} />
		</Sheet>
	);
}
