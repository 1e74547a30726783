import { useState, type ReactNode, type Ref } from "react";
import { Platform, ScrollView, useWindowDimensions, View } from "react-native";
import type { Participant } from "@lidlift/core/plays/schemas";
import { formatScore } from "@lidlift/core/plays/scores";
import { plural } from "@lidlift/core/words";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import { usePlayerLook } from "@/features/people/use-player-look";

export interface SheetRow {
	key: string;
	label: ReactNode;
	isRaised?: boolean;
	/** If omitted, the row has no column dividers. */
	renderCell?: (seat: Participant) => ReactNode;
}

interface SheetGridProps {
	seats: readonly Participant[];
	/** `false` entries are skipped. */
	rows: readonly (SheetRow | false)[];
	columnsRef?: Ref<ScrollView>;
}

const MIN_COLUMN_WIDTH = 56;
const ROW_HEIGHT = 46;
/** The advance of JetBrains Mono at 16 px, rounded up. */
const DIGIT_WIDTH = 10;
const CELL_PADDING = 14;

/** Returns a width at which none of the seat's scores is truncated. */
function getColumnWidth({ categoryScores, total }: Participant): number {
	const lengths = [...Object.values(categoryScores), total ?? 0].map(
		(score) => formatScore(score).length,
	);
	const scoreWidth = Math.max(...lengths) * DIGIT_WIDTH + CELL_PADDING;
	return Math.max(MIN_COLUMN_WIDTH, scoreWidth);
}

export function RowLabel({ children }: { children: string }): ReactNode {
	return (
		<Text variant="muted" numberOfLines={2} className="px-3 leading-[17px]">
			{children}
		</Text>
	);
}

/** Two single-line texts, because one wrapping text would break a long first name mid-word. */
export function PlayerName({ seat }: { seat: Participant }): ReactNode {
	const [firstName, ...otherNames] = usePlayerLook()(seat).name.split(" ");
	const lines = [firstName, otherNames.join(" ")].filter(Boolean);
	return lines.map((line, index) => (
		<Text
			key={index}
			numberOfLines={1}
			className="px-1 text-center font-semibold text-[13px] leading-[16px]"
		>
			{line}
		</Text>
	));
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
	isRaised: true,
	renderCell: (seat) => <Total seat={seat} />,
};

function ScrollHint({ playerCount }: { playerCount: number }): ReactNode {
	return (
		<View className="flex-row flex-wrap items-center gap-x-1 pl-3">
			<Text variant="muted" className="text-[13px] leading-[16px]">
				{plural(playerCount, "player")}
			</Text>
			<Icon name="arrow-left-right" tone="accent" size={16} />
		</View>
	);
}

/** A table with one column per player. The label column is fixed and the others scroll horizontally. */
export function SheetGrid({
	seats,
	rows,
	columnsRef,
}: SheetGridProps): ReactNode {
	// Labels and cells are in separate containers, so they align only at a fixed row height.
	const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
	const rowStyle = { height: ROW_HEIGHT * scale };
	const columns = seats.map((seat) => ({
		seat,
		width: getColumnWidth(seat) * scale,
	}));
	const contentWidth = columns.reduce((sum, { width }) => sum + width, 0);
	const [viewportWidth, setViewportWidth] = useState(Infinity);

	const headerRow: SheetRow = {
		key: "header",
		label: contentWidth > viewportWidth && (
			<ScrollHint playerCount={seats.length} />
		),
		renderCell: (seat) => <PlayerName seat={seat} />,
	};
	const visibleRows = [headerRow, ...rows.filter((row) => row !== false)];
	const getRowClassName = (row: SheetRow) =>
		cn("border-b border-line", row.isRaised && "bg-raised");

	return (
		<View className="flex-row border-x border-t border-line bg-card">
			<View
				className={cn("max-w-40", seats.length > 3 ? "w-[30%]" : "w-[40%]")}
			>
				{visibleRows.map((row) => (
					<View
						key={row.key}
						style={rowStyle}
						className={cn(getRowClassName(row), "justify-center border-r")}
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
				onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
				className="flex-1"
				contentContainerClassName="grow"
			>
				<View className="grow" style={{ width: contentWidth }}>
					{visibleRows.map((row) => (
						<View
							key={row.key}
							style={rowStyle}
							className={cn(getRowClassName(row), "flex-row")}
						>
							{columns.map(({ seat, width }, index) => (
								<View
									key={seat.id}
									style={{ width }}
									className={cn(
										"grow justify-center border-line",
										index > 0 && row.renderCell && "border-l",
									)}
								>
									{row.renderCell?.(seat)}
								</View>
							))}
						</View>
					))}
				</View>
			</ScrollView>
		</View>
	);
}
