import { memo, type ReactNode } from "react";
import { LONGEST_SUM, parseScore } from "@lidlift/core/plays/parse-score";
import { formatScore } from "@lidlift/core/plays/scores";
import { OPERATORS } from "@lidlift/forms/play/apply-key";
import { getCellText, type Cell } from "@lidlift/forms/play/cells";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Input } from "@lidlift/ui/input";
import { cn } from "@lidlift/ui/lib/cn";
import { CellTouchTarget } from "./cell-touch-target";
import type { ScorePad } from "./use-score-pad";

interface CellInputProps
	extends
		Cell,
		Pick<ScorePad, "hasKeypad" | "register" | "enter" | "focus" | "setText"> {
	label: string;
	typed: string;
	/** Only the active cell has it, so a key press renders no other. */
	pad: ScorePad | undefined;
}

const CellInput = memo(function CellInput({
	seatId,
	row,
	label,
	typed,
	setText,
	hasKeypad,
	register,
	enter,
	focus,
	pad,
}: CellInputProps) {
	const cell = { seatId, row };
	const parsed = parseScore(typed);
	const isWrong = !pad && parsed.kind === "unreadable";
	return (
		<CellTouchTarget focusInput={() => focus(cell)}>
			<Input
				ref={(input) => register(cell, input)}
				aria-label={label}
				aria-invalid={isWrong}
				placeholder={pad ? undefined : "–"}
				// A sum shows its result until it is entered again.
				value={
					!pad && parsed.kind === "score" ? formatScore(parsed.value) : typed
				}
				onChangeText={(text) =>
					setText(cell, text.replace(/[x*]/g, OPERATORS.times))
				}
				// A new round's cell is already active when it mounts.
				autoFocus={pad !== undefined}
				selectTextOnFocus={typed !== "" && (pad?.isPristine ?? true)}
				onFocus={() => enter(cell)}
				onBlur={hasKeypad ? undefined : () => pad?.leave(cell)}
				onSubmitEditing={() => pad?.next(cell)}
				blurOnSubmit={false}
				inputMode={hasKeypad ? "none" : "text"}
				enterKeyHint="next"
				autoComplete="off"
				autoCorrect={false}
				maxLength={LONGEST_SUM}
				className={cn(
					"w-full border-2 text-center font-mono web:scroll-m-14",
					pad ? "border-accent bg-tint" : "border-transparent",
					isWrong && "border-danger text-danger",
				)}
			/>
		</CellTouchTarget>
	);
});

interface ScoreCellProps extends Cell {
	label: string;
	form: PlayForm;
	pad: ScorePad;
}

export function ScoreCell({ form, pad, ...cell }: ScoreCellProps): ReactNode {
	const isActive =
		pad.active?.seatId === cell.seatId && pad.active.row === cell.row;
	return (
		<CellInput
			{...cell}
			typed={getCellText(form.values, cell)}
			setText={pad.setText}
			hasKeypad={pad.hasKeypad}
			register={pad.register}
			enter={pad.enter}
			focus={pad.focus}
			pad={isActive ? pad : undefined}
		/>
	);
}
