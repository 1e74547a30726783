import type { ComponentProps, ReactNode } from "react";
import { useNarrow } from "../lib/use-narrow";
import { Button } from "./button";

interface HeaderButtonProps extends ComponentProps<typeof Button> {
	/** Shown on a narrow screen, where `label` would truncate the title. The accessible name stays `label`. */
	shortLabel: string;
}

export function HeaderButton({
	label,
	shortLabel,
	...props
}: HeaderButtonProps): ReactNode {
	const isNarrow = useNarrow();
	return (
		<Button
			label={isNarrow ? shortLabel : label}
			aria-label={label}
			className="gap-1.5 px-3"
			{...props}
		/>
	);
}
