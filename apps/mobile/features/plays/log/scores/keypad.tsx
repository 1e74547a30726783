import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { getDecimalSeparator } from "@lidlift/core/formats";
import { parseScore } from "@lidlift/core/plays/parse-score";
import { formatScore } from "@lidlift/core/plays/scores";
import { applyKey, OPERATORS } from "@lidlift/forms/play/apply-key";
import {
	cellAfter,
	getCellText,
	getRowName,
	TOTAL_ROW,
	type Cell,
} from "@lidlift/forms/play/cells";
import type { PlayValues } from "@lidlift/forms/play/play-values";
import { readParticipants } from "@lidlift/forms/play/read-play";
import { IconButton } from "@lidlift/ui/icon-button";
import { useHardwareBack } from "@lidlift/ui/lib/use-hardware-back";
import { Text } from "@lidlift/ui/text";
import { PlayerAvatar } from "@/features/people/player-avatar";
import { usePlayerLook } from "@/features/people/use-player-look";
import { Total } from "../../sheet-grid";
import { Key } from "./key";
import type { ScoringProps } from "./use-score-pad";

/** Keeps the players and totals in view while a long sheet scrolls. Screen readers get them from the sheet. */
function RunningTotals({ values }: { values: PlayValues }): ReactNode {
	return (
		<ScrollView
			horizontal
			aria-hidden
			testID="running-totals"
			keyboardShouldPersistTaps="always"
			showsHorizontalScrollIndicator={false}
			className="grow-0 border-b border-line"
			contentContainerClassName="grow gap-2 pb-1"
		>
			{readParticipants(values).map((participant) => (
				<View key={participant.id} className="min-w-9 grow items-center">
					<PlayerAvatar player={participant} size={24} />
					<Total seat={participant} />
				</View>
			))}
		</ScrollView>
	);
}

interface KeypadProps extends ScoringProps {
	cell: Cell;
	/** The Save button, which stays in reach. */
	children: ReactNode;
}

const MAX_READOUT_LENGTH = 9;
/** A shorter window needs the room for the sheet. */
const MIN_HEIGHT_FOR_TOTALS = 640;

/** Returns the last characters of `typed`, followed by the result if it is a sum. */
function formatReadout(typed: string): string {
	const parsed = parseScore(typed);
	const tail =
		typed.length > MAX_READOUT_LENGTH
			? `…${typed.slice(1 - MAX_READOUT_LENGTH)}`
			: typed;
	const isSum = parsed.kind === "score" && /\d\s*[+−×-]\s*\S/.test(typed);
	return isSum ? `${tail} = ${formatScore(parsed.value)}` : tail;
}

export function Keypad({ form, pad, cell, children }: KeypadProps): ReactNode {
	const { values } = form;
	const getPlayerLook = usePlayerLook();
	const seat = values.seats.find(({ id }) => id === cell.seatId);
	const typed = getCellText(values, cell);
	const showsTotals =
		useWindowDimensions().height >= MIN_HEIGHT_FOR_TOTALS &&
		values.categories.length > 1 &&
		cell.row !== TOTAL_ROW;

	useHardwareBack(pad.close);

	function setCellText(text: string) {
		pad.setText(cell, text);
		pad.focus(cell);
	}
	const pressKey = (key: string) =>
		setCellText(applyKey(typed, key, pad.isPristine));
	const renderDigitKeys = (digits: string) =>
		[...digits].map((digit) => (
			<Key key={digit} face={digit} onPress={() => pressKey(digit)} />
		));
	const renderOperatorKey = (face: string, label: string) => (
		<Key quiet face={face} label={label} onPress={() => pressKey(face)} />
	);

	return (
		<View
			role="group"
			aria-label="Score keypad"
			className="mx-auto max-w-[520px] flex-1 gap-1.5"
		>
			{showsTotals && <RunningTotals values={values} />}
			<View className="flex-row items-center gap-1 pb-1">
				<View className="flex-1">
					{/* Truncated separately, so that a long name cannot hide the category. */}
					<View className="flex-row items-center gap-2">
						<Text variant="strong" numberOfLines={1} className="max-w-[55%]">
							{seat && getPlayerLook(seat).name}
						</Text>
						<Text variant="muted" numberOfLines={1} className="flex-1">
							{getRowName(values, cell.row)}
						</Text>
					</View>
					<Text
						numberOfLines={1}
						className="min-h-[26px] font-mono-bold text-[17px] leading-[26px]"
					>
						{formatReadout(typed)}
					</Text>
				</View>
				<IconButton
					icon="keyboard-close"
					label="Hide keypad"
					tone="muted"
					onPress={pad.close}
				/>
				{children}
			</View>
			<View className="flex-row gap-1.5">
				{renderDigitKeys("123")}
				<Key
					quiet
					icon="backspace-outline"
					label="Backspace"
					onPress={() => setCellText(typed.slice(0, -1))}
					onLongPress={() => setCellText("")}
				/>
			</View>
			<View className="flex-row gap-1.5">
				{renderDigitKeys("456")}
				{renderOperatorKey(OPERATORS.times, "Times")}
			</View>
			<View className="flex-row gap-1.5">
				{renderDigitKeys("789")}
				{renderOperatorKey(OPERATORS.plus, "Plus")}
			</View>
			<View className="flex-row gap-1.5">
				{renderOperatorKey(OPERATORS.minus, "Minus")}
				{renderDigitKeys("0")}
				<Key
					quiet
					face={getDecimalSeparator()}
					label="Decimal mark"
					onPress={() => pressKey(getDecimalSeparator())}
				/>
				<Key
					word={cellAfter(values, cell) ? "Next" : "Done"}
					onPress={() => pad.next(cell)}
				/>
			</View>
		</View>
	);
}
