import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "@lidlift/ui/screen";
import { useGame } from "@/features/games/use-game";
import { MemberGate } from "@/features/membership/member-gate";
import { useMembership } from "@/features/membership/use-membership";
import { OfflineNotice } from "../offline-notice";
import { AddRulebook } from "../rulebooks/add-rulebook";
import { useGameRulebooks } from "../rulebooks/use-game-rulebooks";
import { Unloaded } from "../unloaded";
import { Guide } from "./guide";

export function GuideScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const { game, error, retry } = useGame(id);
	const { active } = useMembership();
	const rulebooks = useGameRulebooks(id);
	const name = (game ?? rulebooks.chosen?.game)?.name;
	const header = {
		title: name ? `Guide · ${name}` : "Guide",
		backTo: "/rules",
	};

	if (active && rulebooks.chosen)
		return (
			<Guide
				header={header}
				rulebook={rulebooks.chosen}
				rulebooks={rulebooks}
			/>
		);
	return (
		<Screen {...header} scroll={active}>
			<MemberGate feature="guides">
				{game && rulebooks.stored.data ? (
					<>
						<OfflineNotice />
						<AddRulebook
							message="The guide is drawn from the game's own rulebook."
							upload={rulebooks.upload}
						/>
					</>
				) : (
					<Unloaded sources={[{ error, refetch: retry }, rulebooks.stored]} />
				)}
			</MemberGate>
		</Screen>
	);
}
