import { formatScore } from "@lidlift/core/plays/scores";
import type { Participant } from "@lidlift/core/shapes/play";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import type { ReactNode, Ref } from "react";
import { Platform, ScrollView, useWindowDimensions, View } from "react-native";
import { usePlayerLook } from "./use-player-look";

export interface SheetRow {
	key: string;
	label: ReactNode;
	raised?: boolean;
	/** Without it the row is one open strip. */
	cell?: (seat: Participant, column: number) => ReactNode;
}

interface SheetGridProps {
	seats: readonly Participant[];
	/** False entries are left out. */
	rows: readonly (SheetRow | false)[];
	columnsRef?: Ref<ScrollView>;
}

const COLUMN_WIDTH = 56;
const ROW_HEIGHT = 46;

export function RowLabel({ children }: { children: string }): ReactNode {
	return (
		<Text variant="muted" numberOfLines={2} className="px-3 leading-[17px]">
			{children}
		</Text>
	);
}

function Total({ seat }: { seat: Participant }): ReactNode {
	return (
		<Text
			tone={seat.total === null ? "muted" : seat.isWinner ? "win" : "text"}
			numberOfLines={1}
			className="text-center font-mono-bold text-[16px]"
		>
			{seat.total === null ? "–" : formatScore(seat.total)}
		</Text>
	);
}

export const totalRow: SheetRow = {
	key: "total",
	label: <RowLabel>Total</RowLabel>,
	raised: true,
	cell: (seat) => <Total seat={seat} />,
};

/** A score pad with a column for each player. The labels stay put while a large table scrolls sideways. */
export function SheetGrid({
	seats,
	rows,
	columnsRef,
}: SheetGridProps): ReactNode {
	const lookOf = usePlayerLook();
	// The two halves line up only at one fixed height, which therefore grows with the text.
	const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
	const height = { height: ROW_HEIGHT * scale };
	const names: SheetRow = {
		key: "names",
		label: null,
		cell: (seat) => (
			<Text
				numberOfLines={2}
				className="px-1 text-center font-semibold text-[13px] leading-[16px]"
			>
				{lookOf(seat).name}
			</Text>
		),
	};
	const shown = [names, ...rows.filter((row) => row !== false)];
	const lined = (row: SheetRow) =>
		cn("border-b border-line", row.raised && "bg-raised");

	return (
		<View className="flex-row border-x border-t border-line bg-card">
			<View className={seats.length > 3 ? "w-[30%]" : "w-[40%]"}>
				{shown.map((row) => (
					<View
						key={row.key}
						style={height}
						className={cn(lined(row), "justify-center border-r")}
					>
						{row.label}
					</View>
				))}
			</View>
			<ScrollView
				ref={columnsRef}
				horizontal
				bounces={false}
				tabIndex={Platform.OS === "web" && !columnsRef ? 0 : undefined}
				keyboardShouldPersistTaps="always"
				className="flex-1"
				contentContainerClassName="grow"
			>
				<View
					className="grow"
					style={{ width: seats.length * COLUMN_WIDTH * scale }}
				>
					{shown.map(({ cell, ...row }) => (
						<View
							key={row.key}
							style={height}
							className={cn(lined(row), "flex-row")}
						>
							{cell &&
								seats.map((seat, column) => (
									<View
										key={seat.id}
										className={cn(
											"flex-1 justify-center border-line",
											column > 0 && "border-l",
										)}
									>
										{cell(seat, column)}
									</View>
								))}
						</View>
					))}
				</View>
			</ScrollView>
		</View>
	);
}
