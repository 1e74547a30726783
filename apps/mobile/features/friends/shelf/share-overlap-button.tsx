import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import { selectRegion } from "@lidlift/core/friends/friend-shelf-view";
import { compareShelves, countRegions } from "@lidlift/core/friends/overlap";
import type { OwnedGame } from "@lidlift/core/friends/schemas";
import { listShelfCopies } from "@lidlift/core/friends/shelf-copies";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { tallyPlays } from "@lidlift/core/shelf/play-tallies";
import { IconButton } from "@lidlift/ui/icon-button";
import { Text } from "@lidlift/ui/text";
import { getFirstName } from "@/features/people/first-name";
import { CoverGrid } from "@/features/pictures/cover-grid";
import {
	PICTURE_PADDING,
	PictureFrame,
} from "@/features/pictures/picture-frame";
import { PictureSheet } from "@/features/pictures/picture-sheet";
import { usePictureWidth } from "@/features/pictures/use-picture-width";
import { useLibrary } from "@/lib/library/use-library";
import { OverlapDiagram } from "../overlap/overlap-diagram";

interface OverlapProps {
	friend: PublicProfile;
	theirGames: readonly OwnedGame[];
}

const DIAGRAM_PADDING = 8;
const COVER_COUNT = 3;

function OverlapPicture({ friend, theirGames }: OverlapProps): ReactNode {
	const library = useLibrary();
	const width = usePictureWidth() - 2 * (PICTURE_PADDING + DIAGRAM_PADDING);
	const items = compareShelves({
		mine: listShelfCopies(library, "owned"),
		myWishlist: [],
		theirs: theirGames,
	});
	const counts = countRegions(items);
	const getPlayCount = (gameId: string) =>
		tallyPlays(library.plays).get(gameId)?.playCount ?? 0;
	const commonGames = selectRegion(items, "both")
		.map(({ game }) => game)
		.filter((game) => !game.isExpansion)
		.sort((a, b) => getPlayCount(b.id) - getPlayCount(a.id));
	const viewerName = getFirstName(library.account.profile);
	const friendName = getFirstName(friend);

	return (
		<PictureFrame
			label={`${viewerName} and ${friendName}`}
			figure={formatCount(counts.both)}
			caption={`${counts.both === 1 ? "game" : "games"} on both shelves`}
		>
			<View className="bg-background" style={{ padding: DIAGRAM_PADDING }}>
				<OverlapDiagram
					width={width}
					counts={counts}
					commonGames={[]}
					viewerName={viewerName}
					friendName={friendName}
					selectedRegion={null}
				/>
			</View>
			<CoverGrid games={commonGames.slice(0, COVER_COUNT)} />
		</PictureFrame>
	);
}

export function ShareOverlapButton(props: OverlapProps): ReactNode {
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<IconButton
				icon="share-variant"
				label="Share the overlap"
				onPress={() => setOpen(true)}
				className="-mr-2"
			/>
			{isOpen && (
				<PictureSheet
					title="Share the overlap"
					fileName={`Overlap with ${getFirstName(props.friend)}`}
					options={
						<Text variant="muted">Both shelves in full, without filters.</Text>
					}
					onClose={() => setOpen(false)}
				>
					<OverlapPicture {...props} />
				</PictureSheet>
			)}
		</>
	);
}
