import { useState, type ReactNode, type Ref } from "react";
import { Platform, ScrollView, useWindowDimensions, View } from "react-native";
import { splitName } from "@lidlift/core/people/split-name";
import type { Participant } from "@lidlift/core/plays/schemas";
import { formatScore } from "@lidlift/core/plays/scores";
import { plural } from "@lidlift/core/words";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import { PlayerAvatar } from "@/features/people/player-avatar";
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
	/** For labels of at most three characters, such as round numbers. */
	hasShortLabels?: boolean;
}

/** Six columns and the category names fit a 390 px screen. */
const MIN_COLUMN_WIDTH = 45;
const MIN_WIDTH_FOR_NAMES = 80;
const HEADER_HEIGHT = 72;
const ROW_HEIGHT = 46;
/** The advance of JetBrains Mono at 16 px, rounded up. */
const DIGIT_WIDTH = 10;
const CELL_PADDING = 8;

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
		<Text
			variant="muted"
			numberOfLines={2}
			className="pl-1.5 text-[13px] leading-[16px]"
		>
			{children}
		</Text>
	);
}

/** Two single-line texts, because one wrapping text would break a long first name mid-word. */
function PlayerName({
	name,
	otherNames,
}: {
	name: string;
	otherNames: string[];
}): ReactNode {
	const lines = splitName(name, otherNames);
	return lines.map((line, index) => (
		<Text
			key={index}
			numberOfLines={1}
			className="max-w-full px-0.5 text-center font-semibold text-[13px] leading-[16px]"
		>
			{line}
		</Text>
	));
}

export function Total({ seat }: { seat: Participant }): ReactNode {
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

function ScrollHint({
	playerCount,
	isShort,
}: {
	playerCount: number;
	isShort?: boolean;
}): ReactNode {
	return (
		<View className="flex-row flex-wrap items-center gap-x-1 pl-2">
			<Text variant="muted" className="text-[13px] leading-[16px]">
				{isShort ? playerCount : plural(playerCount, "player")}
			</Text>
			<Icon name="arrow-left-right" tone="accent" size={16} />
		</View>
	);
}

function getLabelWidthClass(playerCount: number): string {
	if (playerCount > 5) return "w-[24%]";
	return playerCount > 3 ? "w-[33%]" : "w-[40%]";
}

/** A table with one column per player. The label column is fixed and the others scroll horizontally. */
export function SheetGrid({
	seats,
	rows,
	columnsRef,
	hasShortLabels,
}: SheetGridProps): ReactNode {
	// Labels and cells are in separate containers, so they align only at a fixed row height.
	const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
	const columns = seats.map((seat) => ({
		seat,
		width: getColumnWidth(seat) * scale,
	}));
	const contentWidth = columns.reduce((sum, { width }) => sum + width, 0);
	const [viewportWidth, setViewportWidth] = useState(Infinity);

	const getPlayerLook = usePlayerLook();
	const hasNarrowColumns =
		viewportWidth / seats.length < MIN_WIDTH_FOR_NAMES * scale;
	const truncatedNames = hasNarrowColumns
		? seats.map((seat) => getPlayerLook(seat).name)
		: [];

	const headerRow: SheetRow = {
		key: "header",
		label: contentWidth > viewportWidth && (
			<ScrollHint playerCount={seats.length} isShort={hasShortLabels} />
		),
		renderCell: (seat) => (
			<View className="flex-1 items-center pt-2">
				<View className="pb-1">
					<PlayerAvatar player={seat} size={26} />
				</View>
				<PlayerName
					name={getPlayerLook(seat).name}
					otherNames={truncatedNames}
				/>
			</View>
		),
	};
	const visibleRows = [headerRow, ...rows.filter((row) => row !== false)];
	const getRowStyle = (row: SheetRow) => ({
		height: (row === headerRow ? HEADER_HEIGHT : ROW_HEIGHT) * scale,
	});
	const getRowClassName = (row: SheetRow) =>
		cn("border-b border-line", row.isRaised && "bg-raised");

	return (
		<View className="flex-row border-x border-t border-line bg-card">
			<View
				className={
					hasShortLabels
						? "w-10"
						: cn("min-w-20 max-w-40", getLabelWidthClass(seats.length))
				}
			>
				{visibleRows.map((row) => (
					<View
						key={row.key}
						style={getRowStyle(row)}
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
							style={getRowStyle(row)}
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
