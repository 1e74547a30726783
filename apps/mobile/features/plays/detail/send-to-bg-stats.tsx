import type { ReactNode } from "react";
import { Linking } from "react-native";
import { buildBgStatsLink } from "@lidlift/core/export/bg-stats-link";
import type { Game } from "@lidlift/core/games/schemas";
import type { Play } from "@lidlift/core/plays/schemas";
import { IconButton } from "@lidlift/ui/icon-button";
import { ListRow } from "@lidlift/ui/list-row";
import { useLibrary } from "@/lib/library/use-library";
import { shareText } from "@/lib/share-text";
import { toastFailure } from "@/lib/toast-failure";

export function SendToBgStats({
	play,
	game,
}: {
	play: Play;
	game: Game;
}): ReactNode {
	const { people } = useLibrary();
	const buildLink = () => buildBgStatsLink(play, game, people);
	return (
		<ListRow
			icon="open-in-new"
			title="Send to BG Stats"
			subtitle="Open it there, or share its link with a friend"
			onPress={() => toastFailure(Linking.openURL(buildLink()))}
			actions={
				<IconButton
					icon="share-variant-outline"
					label="Share the BG Stats link"
					onPress={() => toastFailure(shareText(buildLink(), "Link"))}
				/>
			}
		/>
	);
}
