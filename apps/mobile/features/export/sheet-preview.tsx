import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";

type Cell = string | number | null;

/** The corner of a spreadsheet. The first row is its header. */
export function SheetPreview({
	rows,
}: {
	rows: readonly (readonly Cell[])[];
}): ReactNode {
	if (rows.length < 2) return null;
	return (
		<View aria-hidden className="border-l border-t border-line">
			{rows.map((cells, row) => (
				<View
					key={row}
					className={cn("flex-row", row === 0 ? "bg-raised" : "bg-background")}
				>
					{cells.map((cell, column) => (
						<View
							key={column}
							className={cn(
								"border-b border-r border-line px-1.5 py-1",
								column === 0 ? "flex-[1.7]" : "flex-1",
							)}
						>
							<Text
								variant="mono"
								tone={row === 0 ? "muted" : "text"}
								numberOfLines={1}
							>
								{cell}
							</Text>
						</View>
					))}
				</View>
			))}
		</View>
	);
}
