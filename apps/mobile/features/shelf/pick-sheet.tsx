import type { ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Cover } from "@lidlift/ui/cover";
import { haptic } from "@lidlift/ui/lib/haptics";
import { Rise } from "@lidlift/ui/rise";
import { Sheet } from "@lidlift/ui/sheet";
import { Switch } from "@lidlift/ui/switch";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { GameFacts } from "@/features/games/game-facts";
import { useRandomPick } from "./use-random-pick";

interface PickSheetProps<Item> {
	title: string;
	items: readonly Item[];
	/** A line under the game's facts. */
	noteOf?: (item: Item) => string;
	/** Friends to seat when the play is logged. */
	friendIds?: readonly string[];
	onClose: () => void;
}

/** Picks one of the games at random. Mount it to open it. */
export function PickSheet<Item extends { game: Game }>({
	title,
	items,
	noteOf,
	friendIds,
	onClose,
}: PickSheetProps<Item>): ReactNode {
	const { item, itemCount, challengesByGameId, ...pick } = useRandomPick(items);
	if (!item) return null;
	const { game } = item;
	const challenge = challengesByGameId.get(game.id);
	const seats = friendIds?.length ? `&friends=${friendIds.join(",")}` : "";

	function pickAgain() {
		haptic();
		pick.pickAgain();
	}

	return (
		<Sheet
			open
			title={title}
			onClose={onClose}
			footer={
				<>
					<Button
						repeatable
						label="Pick again"
						icon="dice-multiple"
						disabled={itemCount < 2}
						onPress={pickAgain}
						className="flex-1 px-2"
					/>
					<Button
						label="Log play"
						variant="primary"
						href={`/log-play?gameId=${game.id}${seats}`}
						onPress={onClose}
						className="flex-1"
					/>
				</>
			}
		>
			<View aria-live="polite">
				<Rise key={game.id}>
					<Touchable
						href={`/games/${game.id}`}
						onPress={onClose}
						className="items-center gap-2 py-2"
					>
						<Cover name={game.name} url={game.coverUrl} size={180} />
						<Text variant="label" className="pt-2">
							Out of {plural(itemCount, "game")}
						</Text>
						<Text variant="title" numberOfLines={3} className="text-center">
							{game.name}
						</Text>
						<GameFacts game={game} />
						{noteOf && (
							<Text variant="muted" className="text-center">
								{noteOf(item)}
							</Text>
						)}
						{challenge && (
							<Text variant="muted" tone="accent" className="text-center">
								Counts for {challenge.name}
							</Text>
						)}
					</Touchable>
				</Rise>
			</View>
			{challengesByGameId.size > 0 && (
				<Switch
					label="Favor my challenges"
					hint="Games that count come first"
					value={pick.favorsChallenges}
					onChange={pick.setFavorsChallenges}
				/>
			)}
		</Sheet>
	);
}
