import type { KeyboardEvent, ReactNode } from "react";
import type { ViewProps } from "react-native";
import { MeasuredCell } from "./measured-cell";

const TAB_STOP_SELECTOR = 'a[href], button, input, [tabindex="0"]';

function getTabStops(
	root: Element | null | undefined,
	isBackward: boolean,
): HTMLElement[] {
	const tabStops = Array.from(
		root?.querySelectorAll<HTMLElement>(TAB_STOP_SELECTOR) ?? [],
	).filter((element) => element.tabIndex >= 0);
	return isBackward ? tabStops.reverse() : tabStops;
}

/** Skips cells that have no tab stop, such as section headers. */
function findNextTabStop(
	list: Element | null,
	index: number,
	isBackward: boolean,
): HTMLElement | undefined {
	const nextIndex = isBackward ? index - 1 : index + 1;
	const nextCell = list?.querySelector(`[data-index="${nextIndex}"]`);
	if (!nextCell) return undefined;
	return (
		getTabStops(nextCell, isBackward)[0] ??
		findNextTabStop(list, nextIndex, isBackward)
	);
}

/** FlashList recycles cells without reordering the DOM, so Tab is redirected to follow `index`. */
export function ListCell({
	index,
	...props
}: ViewProps & { index: number }): ReactNode {
	function handleKeyDown(event: KeyboardEvent<HTMLElement>) {
		const { key, shiftKey: isBackward, currentTarget: cell, target } = event;
		if (key !== "Tab" || target !== getTabStops(cell, isBackward).at(-1))
			return;

		const list = cell.parentElement;
		const nextTabStop = findNextTabStop(list, index, isBackward);
		if (nextTabStop) {
			event.preventDefault();
			nextTabStop.focus();
		} else {
			// From the last tab stop in DOM order, the default action leaves the list.
			getTabStops(list, isBackward).at(-1)?.focus({ preventScroll: true });
		}
	}

	const webProps = { dataSet: { index }, onKeyDown: handleKeyDown };
	return <MeasuredCell {...webProps} {...props} />;
}
