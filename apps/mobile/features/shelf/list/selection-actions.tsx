import type { ReactNode } from "react";
import { TextButton } from "@lidlift/ui/text-button";
import type { Selection } from "./use-selection";
import type { ViewedShelf } from "./use-shelf-view";

export function SelectionActions({
	shelf,
	selection: { ids, select },
}: {
	shelf: ViewedShelf;
	selection: Selection;
}): ReactNode {
	const inView = shelf.matches.map(({ game }) => game.id);
	const hasAll = inView.every((id) => ids?.has(id));
	return (
		<>
			<TextButton
				label={hasAll ? "None" : "All"}
				tone="muted"
				aria-label={hasAll ? "Select none" : "Select all"}
				onPress={() => select(hasAll ? [] : [...(ids ?? []), ...inView])}
			/>
			<TextButton label="Done" onPress={() => select(null)} />
		</>
	);
}
