import type { ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { Sheet } from "@lidlift/ui/sheet";

interface FilterSheetProps {
	title: string;
	onClear: () => void;
	onClose: () => void;
	onDone?: () => void;
	children: ReactNode;
}

export function FilterSheet({
	onClear,
	onClose,
	onDone = onClose,
	...sheet
}: FilterSheetProps): ReactNode {
	function clear() {
		onClear();
		onClose();
	}
	return (
		<Sheet
			open
			onClose={onClose}
			footer={
				<>
					<Button label="Clear" onPress={clear} className="flex-1" />
					<Button
						label="Done"
						variant="primary"
						onPress={onDone}
						className="flex-1"
					/>
				</>
			}
			{...sheet}
		/>
	);
}
