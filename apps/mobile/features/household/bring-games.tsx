import type { ReactNode } from "react";
import { plural } from "@lidlift/core/words";
import { Checkbox } from "@lidlift/ui/checkbox";
import { useLibrary } from "@/lib/library/use-library";

export function BringGames({
	value,
	onChange,
}: {
	value: boolean;
	onChange: (value: boolean) => void;
}): ReactNode {
	const count = useLibrary(({ shelf }) => shelf.size);
	if (count === 0) return null;
	return (
		<Checkbox
			label={`Bring my ${plural(count, "game")}`}
			hint={
				value
					? "Your shelf and wishlist are copied onto the shared ones. If you leave, you get your games back."
					: "Your shelf and wishlist are kept aside, hidden until you leave. Nothing is deleted."
			}
			value={value}
			onChange={onChange}
		/>
	);
}
