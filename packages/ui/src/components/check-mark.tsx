import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";
import { Icon } from "./icon";

/** Only the drawn box, for a row that is itself the checkbox. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
	return (
		<View
			className={cn(
				"h-6 w-6 items-center justify-center border",
				checked ? "border-primary bg-primary" : "border-muted bg-card",
			)}
		>
			{checked && <Icon name="check" tone="white" size={18} />}
		</View>
	);
}
