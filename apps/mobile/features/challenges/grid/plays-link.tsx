import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import type { Play } from "@lidlift/core/plays/schemas";
import { Touchable } from "@lidlift/ui/touchable";
import { IsPictureContext } from "@/features/pictures/picture-context";

export interface PlaySelection {
	title: string;
	plays: readonly Play[];
}

/** Opens the list of the plays behind a part of the grid. */
export const ShowPlaysContext = createContext<
	(selection: PlaySelection) => void
>(() => {});

interface PlaysLinkProps extends PlaySelection {
	className?: string;
	children: ReactNode;
}

/** A part of the grid. It is static in a picture, and while it has no plays. */
export function PlaysLink({
	title,
	plays,
	...viewProps
}: PlaysLinkProps): ReactNode {
	const showPlays = use(ShowPlaysContext);
	const isPicture = use(IsPictureContext);
	if (isPicture || plays.length === 0)
		return <View accessible role="img" aria-label={title} {...viewProps} />;
	return (
		<Touchable
			aria-label={title}
			accessibilityHint="Lists these plays"
			onPress={() => showPlays({ title, plays })}
			{...viewProps}
		/>
	);
}
