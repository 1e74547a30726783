import type { ReactNode } from "react";
import { IconButton } from "@lidlift/ui/icon-button";
import { ListRow } from "@lidlift/ui/list-row";
import { useDeviceValue } from "@/lib/library/use-device-value";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";

function DismissiblePrompt(): ReactNode {
	const {
		value: isDismissed,
		loaded,
		update,
	} = useDeviceValue("first-play-prompt-dismissed", Boolean);
	if (!loaded || isDismissed) return null;
	return (
		<ListRow
			href="/log-play"
			icon="dice-5"
			tone="accent"
			title="Played one of these?"
			subtitle="Log who won, and the score"
			className="my-1 border border-accent bg-tint pl-3"
			actions={
				<IconButton
					icon="close"
					label="Hide this tip"
					tone="muted"
					onPress={() => update(() => true)}
				/>
			}
		/>
	);
}

/** Links to Log play until the user has a play or dismisses it. */
export function FirstPlayPrompt(): ReactNode {
	const { ready } = useLoadState("plays");
	const hasPlays = useLibrary(({ plays }) => plays.length > 0);
	return ready && !hasPlays ? <DismissiblePrompt /> : null;
}
