import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { cn } from "../lib/cn";

export function Card({ className, ...props }: ViewProps): ReactNode {
	return (
		<View
			className={cn("gap-2 border border-line bg-card p-3", className)}
			{...props}
		/>
	);
}
