import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { roundsOf } from "@lidlift/core/plays/rounds";
import type { Play } from "@lidlift/core/plays/schemas";
import { describeResult } from "@lidlift/core/stats/describe-result";
import { plural } from "@lidlift/core/words";
import { Badge } from "@lidlift/ui/badge";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { useLibrary } from "@/lib/library/use-library";

/** An import can make a sitting of hundreds. */
const ROUNDS_EACH_WAY = 10;

export function Rounds({ play }: { play: Play }): ReactNode {
	const { account, people, plays } = useLibrary();
	const rounds = useMemo(() => roundsOf(play, plays), [play, plays]);
	if (rounds.length < 2) return null;
	const shown = rounds.indexOf(play);
	return (
		<View>
			<SectionLabel>{plural(rounds.length, "round")}</SectionLabel>
			{rounds.map(
				(round, at) =>
					Math.abs(at - shown) <= ROUNDS_EACH_WAY && (
						<ListRow
							key={round.id}
							title={`Round ${at + 1}`}
							subtitle={describeResult(round, people, account.profile.id)}
							trailing={
								at === shown ? (
									<Badge label="Shown" tone="accent" />
								) : (
									<Icon name="chevron-right" tone="muted" />
								)
							}
							onPress={() => router.setParams({ id: round.id })}
						/>
					),
			)}
		</View>
	);
}
