import { parseScore } from "@lidlift/core/plays/parse-score";
import { formatScore } from "@lidlift/core/plays/scores";
import {
	cellAfter,
	typeScore,
	type Cell,
} from "@lidlift/forms/play/score-steps";
import { Text } from "@lidlift/ui/text";
import { useEffect, type ReactNode } from "react";
import { BackHandler, Platform, View } from "react-native";
import { usePlayerLook } from "../../use-player-look";
import { Key } from "./key";
import type { ScoringProps } from "./use-score-pad";

interface KeypadProps extends ScoringProps {
	cell: Cell;
	/** The Save button, which stays in reach. */
	children: ReactNode;
}

const DECIMAL_MARK = (0.5).toLocaleString().includes(",") ? "," : ".";
const LONGEST_SHOWN = 12;

/** The end of what is typed, with what it comes to when it is a sum. */
function readout(typed: string): string {
	const parsed = parseScore(typed);
	const tail =
		typed.length > LONGEST_SHOWN ? `…${typed.slice(1 - LONGEST_SHOWN)}` : typed;
	const isSum = parsed.kind === "score" && /\d\s*[+−-]\s*\S/.test(typed);
	return isSum ? `${tail} = ${formatScore(parsed.value)}` : tail;
}

export function Keypad({ form, pad, cell, children }: KeypadProps): ReactNode {
	const { values, change } = form;
	const lookOf = usePlayerLook();
	const seat = values.seats.find(({ id }) => id === cell.seatId);
	const typed = seat?.scores[cell.row] ?? "";

	const { close } = pad;
	useEffect(() => {
		if (Platform.OS !== "android") return;
		const back = BackHandler.addEventListener("hardwareBackPress", () => {
			close();
			return true;
		});
		return () => back.remove();
	}, [close]);

	function write(text: string) {
		change(typeScore(cell, text));
		pad.focus(cell);
	}
	const digits = (row: string) =>
		[...row].map((digit) => (
			<Key key={digit} face={digit} onPress={() => write(typed + digit)} />
		));
	// A second sign corrects the first.
	const sign = (face: string, label: string) => (
		<Key
			quiet
			face={face}
			label={label}
			onPress={() => write(typed.replace(/[+−-]$/, "") + face)}
		/>
	);

	return (
		<View
			role="group"
			aria-label="Score keypad"
			className="mx-auto max-w-[520px] flex-1 gap-1.5"
		>
			<View className="flex-row items-center gap-3 pb-1">
				<View className="flex-1">
					<Text variant="label" numberOfLines={1}>
						{seat && lookOf(seat).name} · {values.categories[cell.row]}
					</Text>
					<Text
						numberOfLines={1}
						className="min-h-[26px] font-mono-bold text-[17px] leading-[26px]"
					>
						{readout(typed)}
					</Text>
				</View>
				{children}
			</View>
			<View className="flex-row gap-1.5">
				{digits("123")}
				<Key
					quiet
					icon="backspace-outline"
					label="Backspace"
					onPress={() => write(typed.slice(0, -1))}
					onLongPress={() => write("")}
				/>
			</View>
			<View className="flex-row gap-1.5">
				{digits("456")}
				{sign("−", "Minus")}
			</View>
			<View className="flex-row gap-1.5">
				{digits("789")}
				{sign("+", "Plus")}
			</View>
			<View className="flex-row gap-1.5">
				<Key quiet icon="keyboard-close" label="Hide keypad" onPress={close} />
				{digits("0")}
				<Key
					quiet
					face={DECIMAL_MARK}
					label="Decimal mark"
					onPress={() => write(typed + DECIMAL_MARK)}
				/>
				<Key
					word={cellAfter(values, cell) ? "Next" : "Done"}
					onPress={() => pad.next(cell)}
				/>
			</View>
		</View>
	);
}
