import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import type { RouteResponse } from "@lidlift/core/http/define-route";
import type { scanRoutes } from "@lidlift/core/scan/routes";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { Button } from "@lidlift/ui/button";
import { Checkbox } from "@lidlift/ui/checkbox";
import { Icon } from "@lidlift/ui/icon";
import { showToast } from "@lidlift/ui/lib/toast";
import { Sheet } from "@lidlift/ui/sheet";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { Text } from "@lidlift/ui/text";
import { measurePhoto, type Photo } from "@/features/covers/crop-photo";
import { CropSheet } from "@/features/covers/crop-sheet";
import { GameRow } from "@/features/games/game-row";
import { listNames } from "@/features/shelf/statuses";
import { useAddGame } from "@/features/shelf/use-add-game";
import { useLibrary } from "@/lib/library/use-library";
import { describeListing } from "./describe-listing";

interface CandidatesSheetProps {
	photo: string;
	/** Undefined while the server reads. */
	result: RouteResponse<typeof scanRoutes.scanBox> | undefined;
	status: ShelfStatus;
	onClose: () => void;
}

function getTitleAndHint({
	result,
	status,
}: CandidatesSheetProps): [string, string] {
	if (!result)
		return [
			"Reading the box…",
			"This takes a moment. The photo isn't kept unless you make it the cover.",
		];
	return result.candidates.length > 0
		? [
				"Which game is it?",
				`Tap the right one to add it to ${listNames[status]}.`,
			]
		: [
				"No game recognized",
				"Try again from straight above, without glare on the title.",
			];
}

export function CandidatesSheet(props: CandidatesSheetProps): ReactNode {
	const { photo, result, status, onClose } = props;
	const addGame = useAddGame();
	const shelf = useLibrary((library) => library.shelf);
	const getListing = ({ id }: Game) =>
		describeListing(shelf.get(id)?.status, status);
	const [title, hint] = getTitleAndHint(props);
	const [usesPhotoAsCover, setUsesPhotoAsCover] = useState(false);
	const [cover, setCover] = useState<{ game: Game; photo: Photo }>();

	async function confirmGame(game: Game) {
		const listing = getListing(game);
		if (listing?.isDuplicate) showToast(listing.note);
		else if (!(await addGame(game, status))) return;
		if (usesPhotoAsCover) setCover({ game, photo: await measurePhoto(photo) });
		else if (!listing?.isDuplicate) onClose();
	}

	if (cover) return <CropSheet {...cover} onClose={onClose} />;

	return (
		<Sheet
			open
			title={title}
			onClose={onClose}
			footer={
				result && (
					<>
						<Button label="Try again" onPress={onClose} className="grow px-2" />
						<Button
							label="Search by name"
							href={`/add-game?list=${status}&q=${encodeURIComponent(result.title)}`}
							onPress={onClose}
							className="shrink grow px-2"
						/>
					</>
				)
			}
		>
			<View className="flex-row items-center gap-3">
				<Image
					source={photo}
					accessibilityLabel="Your photo"
					style={{ width: 56, height: 56 }}
				/>
				<Text variant="muted" aria-live="polite" className="flex-1">
					{hint}
				</Text>
			</View>
			{Boolean(result?.candidates.length) && (
				<Checkbox
					label="Use this photo as the cover"
					value={usesPhotoAsCover}
					onChange={setUsesPhotoAsCover}
				/>
			)}
			{result ? (
				<View className="border-t border-line">
					{result.candidates.map((game) => (
						<GameRow
							key={game.id}
							game={game}
							showYear
							note={getListing(game)?.note}
							noteTone="friend"
							trailing={<Icon name="plus" tone="accent" />}
							onPress={() => confirmGame(game)}
						/>
					))}
				</View>
			) : (
				<SkeletonRows count={3} />
			)}
		</Sheet>
	);
}
