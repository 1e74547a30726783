import {
	useCallback,
	useEffect,
	useRef,
	useState,
	type RefObject,
} from "react";
import { Platform, type ScrollView, type TextInput } from "react-native";
import { cellAfter, countRows, type Cell } from "@lidlift/forms/play/cells";
import { typeScore } from "@lidlift/forms/play/score-steps";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { dismissToast } from "@lidlift/ui/lib/toast";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { revealCell } from "./reveal-cell";

export interface ScorePad {
	/** The cell that the keypad types into. It outlasts the focus, which a browser gives to each pressed key. */
	active: Cell | null;
	/** True until something is typed into the active cell. */
	isPristine: boolean;
	setText: (cell: Cell, text: string) => void;
	/** No system keypad has +, − and Next together, so a touch screen gets ours. */
	hasKeypad: boolean;
	pageRef: RefObject<ScrollView | null>;
	columnsRef: RefObject<ScrollView | null>;
	register: (cell: Cell, input: TextInput | null) => void;
	enter: (cell: Cell) => void;
	leave: (cell: Cell) => void;
	focus: (cell: Cell) => void;
	next: (from: Cell) => void;
	close: () => void;
}

export interface ScoringProps {
	form: PlayForm;
	pad: ScorePad;
}

const keyOf = ({ seatId, row }: Cell): string => `${seatId}/${row}`;

function isTouchScreen(): boolean {
	return Platform.OS !== "web" || matchMedia("(pointer: coarse)").matches;
}

export function useScorePad({ values, change }: PlayForm): ScorePad {
	const [entered, setEntered] = useState<Cell | null>(null);
	const [editedKey, setEditedKey] = useState<string | null>(null);
	const [inputs] = useState(() => new Map<string, TextInput | null>());
	const pageRef = useRef<ScrollView>(null);
	const columnsRef = useRef<ScrollView>(null);
	const hasKeypad = !useWide() || isTouchScreen();

	const stillThere =
		entered &&
		values.rule !== "noPoints" &&
		entered.row < countRows(values) &&
		values.seats.some((seat) => seat.id === entered.seatId);
	if (entered && !stillThere) setEntered(null);
	if (editedKey !== null && editedKey !== (entered && keyOf(entered)))
		setEditedKey(null);

	useEffect(() => {
		const input = entered && inputs.get(keyOf(entered));
		if (!input || !hasKeypad) return;
		// A toast would lie over the keys.
		dismissToast();
		const frame = requestAnimationFrame(() =>
			revealCell(input, pageRef.current, columnsRef.current),
		);
		return () => cancelAnimationFrame(frame);
	}, [entered, inputs, hasKeypad]);

	const focus = useCallback(
		(cell: Cell) => inputs.get(keyOf(cell))?.focus(),
		[inputs],
	);
	return {
		active: entered,
		isPristine: editedKey === null,
		setText: useCallback(
			(cell, text) => {
				setEditedKey(keyOf(cell));
				change(typeScore(cell, text));
			},
			[change],
		),
		hasKeypad,
		pageRef,
		columnsRef,
		register: useCallback(
			(cell, input) => void inputs.set(keyOf(cell), input),
			[inputs],
		),
		enter: setEntered,
		leave: (cell) =>
			setEntered((now) => (now && keyOf(now) === keyOf(cell) ? null : now)),
		focus,
		next(from) {
			const cell = cellAfter(values, from);
			setEntered(cell);
			if (cell) focus(cell);
			else inputs.get(keyOf(from))?.blur();
		},
		close: useCallback(() => {
			for (const input of inputs.values()) input?.blur();
			setEntered(null);
		}, [inputs]),
	};
}
