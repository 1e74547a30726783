import type { ReactNode } from "react";
import { View } from "react-native";
import { describeTimeSince } from "@lidlift/core/days";
import type { TonightGame } from "@lidlift/core/friends/tonight";
import { expansionName } from "@lidlift/core/shelf/expansion-name";
import { Cover } from "@lidlift/ui/cover";
import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { GameFacts } from "@/features/games/game-facts";
import { GameName } from "@/features/games/game-name";
import {
	getLogPlayHref,
	toPlayerPreset,
} from "@/features/plays/log/log-play-href";
import { useToday } from "@/lib/use-today";
import { formatOwners } from "./owner-names";
import type { TonightPlan } from "./use-tonight-plan";

interface TonightGameRowProps {
	item: TonightGame;
	plan: TonightPlan;
}

const DETAIL_CLASS = "shrink text-[13px] leading-[18px]";

/** A link that opens Log play with the game and the whole group. */
export function TonightGameRow({ item, plan }: TonightGameRowProps): ReactNode {
	const today = useToday();
	const { game, requiredExpansion: expansion, lastPlayedOn } = item;
	const isOwnedByFriend = plan.friends.some(({ id }) =>
		item.ownerIds.includes(id),
	);
	const href = getLogPlayHref({
		gameId: game.id,
		...toPlayerPreset(plan.guests),
		friendIds: plan.friends.map(({ id }) => id),
		expansionIds: expansion ? [expansion.game.id] : [],
	});

	return (
		<Touchable
			href={href}
			className="flex-row items-center gap-3 border-b border-line py-[9px] web:hover:opacity-80"
		>
			<Cover name={game.name} url={game.coverUrl} size={56} />
			<View className="flex-1 gap-0.5">
				<GameName name={game.name} favorite={item.isFavorite} />
				<GameFacts game={game} />
				<View className="flex-row flex-wrap gap-x-2">
					{isOwnedByFriend && (
						<Text tone="friend" className={DETAIL_CLASS}>
							{formatOwners(item.ownerIds, plan.friends)} can bring it
						</Text>
					)}
					{lastPlayedOn && (
						<Text variant="muted" className={DETAIL_CLASS}>
							Played {describeTimeSince(lastPlayedOn, today)}
						</Text>
					)}
				</View>
				{expansion && (
					<Text tone="accent" className={DETAIL_CLASS}>
						{`Needs ${expansionName(expansion.game.name, game.name)} (${formatOwners(expansion.ownerIds, plan.friends)})`}
					</Text>
				)}
			</View>
			<View className="h-9 w-9 items-center justify-center border border-line">
				<Icon name="dice-5-outline" tone="accent" label="Start play" />
			</View>
		</Touchable>
	);
}
