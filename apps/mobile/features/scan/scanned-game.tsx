import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Notice } from "@lidlift/ui/notice";
import { Sheet } from "@lidlift/ui/sheet";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { Text } from "@lidlift/ui/text";
import { GameRow } from "@/features/games/game-row";
import { GameSearch } from "@/features/games/game-search";
import { UnlistedGame } from "@/features/plays/log/unlisted-game";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";
import { describeListing } from "./describe-listing";
import { useBarcodeGame } from "./use-barcode-game";

interface ScannedGameProps {
	code: string;
	status: ShelfStatus;
	onAdd: (game: Game) => void;
}

function LinkSheet({
	code,
	onClose,
}: {
	code: string;
	onClose: () => void;
}): ReactNode {
	const { linkGame } = useBarcodeGame(code);
	const pickGame = (game: Game) => toastFailure(linkGame(game).then(onClose));
	return (
		<Sheet open tall title="Which game is it?" onClose={onClose}>
			<GameSearch
				onPick={pickGame}
				idle={
					<Text variant="muted">
						Search for the game with barcode {code}. It will be found by that
						code from now on.
					</Text>
				}
				footer={(query) => <UnlistedGame name={query} onPick={pickGame} />}
			/>
		</Sheet>
	);
}

export function ScannedGame({
	code,
	status,
	onAdd,
}: ScannedGameProps): ReactNode {
	const { game, error, retry } = useBarcodeGame(code);
	const shelfStatus = useLibrary(({ shelf }) =>
		game ? shelf.get(game.id)?.status : undefined,
	);
	// Separate from `code`, which changes if the camera reads another barcode while the sheet is open.
	const [codeToLink, setCodeToLink] = useState<string>();
	const listing = describeListing(shelfStatus, status);

	return (
		<Card aria-live="polite">
			<Text variant="label">Barcode {code}</Text>
			{game === undefined &&
				(error ? (
					<Notice tone="danger" message={errorMessage(error)}>
						<Button label="Retry" size="small" onPress={retry} />
					</Notice>
				) : (
					<SkeletonRows count={1} />
				))}
			{game === null && (
				<>
					<Text variant="strong">Nobody has scanned this one yet</Text>
					<Text variant="muted">
						Say which game it is. A catalog game is linked for everyone, and one
						entered by hand only for you.
					</Text>
					<Button
						label="Search for the game"
						icon="magnify"
						variant="primary"
						onPress={() => setCodeToLink(code)}
					/>
				</>
			)}
			{game && (
				<>
					<GameRow
						game={game}
						showYear
						note={listing?.note}
						noteTone="friend"
					/>
					<View className="flex-row flex-wrap gap-2 pt-1">
						<Button
							label="Wrong game?"
							onPress={() => setCodeToLink(code)}
							className="px-2"
						/>
						{!listing?.isDuplicate && (
							<Button
								label={status === "owned" ? "Add to shelf" : "Add to wishlist"}
								variant="primary"
								onPress={() => onAdd(game)}
								className="grow px-2"
							/>
						)}
					</View>
				</>
			)}
			{codeToLink && (
				<LinkSheet code={codeToLink} onClose={() => setCodeToLink(undefined)} />
			)}
		</Card>
	);
}
