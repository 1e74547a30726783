import type { ReactNode } from "react";
import { View } from "react-native";
import { hasResult, isTie, placesOf } from "@lidlift/core/plays/results";
import type { Participant, Play } from "@lidlift/core/plays/schemas";
import { formatScore } from "@lidlift/core/plays/scores";
import { sidesOf, type Side } from "@lidlift/core/plays/sides";
import {
	findPersonalBests,
	isPersonalBest,
	ownScore,
} from "@lidlift/core/stats/personal-bests";
import { Avatar } from "@lidlift/ui/avatar";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { usePlayerLook } from "@/features/people/use-player-look";
import { useLibrary } from "@/lib/library/use-library";
import { ruleWords } from "../rule-words";

function describeOutcome(play: Play): string {
	if (play.unfinished) return "Unfinished";
	if (!hasResult(play)) return "No result";
	if (play.rule === "cooperative")
		return play.nobodyWon ? "Lost together" : "Won together";
	if (play.nobodyWon) return "Nobody won";
	return isTie(play) ? "Tie" : ruleWords[play.rule].label;
}

/** Includes the team's total, because that total determines the rank. */
function describeTeam(
	seat: Participant,
	sides: Side<Participant>[],
): string | null {
	const total = sides.find((side) => side.seats.includes(seat))?.total ?? null;
	if (seat.team === null || total === null) return seat.team;
	return `${seat.team} · ${formatScore(total)} in all`;
}

function beatsOtherPlays(
	play: Play,
	plays: readonly Play[],
	profileId: string,
): boolean {
	const score = ownScore(play, profileId);
	const otherPlays = plays.filter(
		({ id, gameId }) => gameId === play.gameId && id !== play.id,
	);
	return (
		score !== null &&
		isPersonalBest(score, findPersonalBests(otherPlays, profileId))
	);
}

export function Standings({ play }: { play: Play }): ReactNode {
	const { account, plays } = useLibrary();
	const getPlayerLook = usePlayerLook();
	const sides = sidesOf(play.participants);
	const places = placesOf(play);
	const getRank = (seat: Participant) => places.get(seat.id) ?? places.size + 1;
	const ranked = [...play.participants].sort((a, b) => getRank(a) - getRank(b));
	const isBest = beatsOtherPlays(play, plays, account.profile.id);

	return (
		<View className="gap-2">
			<SectionLabel
				trailing={<Text variant="muted">{describeOutcome(play)}</Text>}
			>
				Result
			</SectionLabel>
			{ranked.length === 0 ? (
				<Text variant="muted">No players noted</Text>
			) : (
				<View
					role="list"
					aria-label="Result"
					className="border-x border-t border-line bg-card"
				>
					{ranked.map((seat) => {
						const look = getPlayerLook(seat);
						const tone = seat.isWinner ? "win" : undefined;
						const labels = [
							describeTeam(seat, sides),
							isBest && look.tone === "accent" && "Personal best",
						];
						return (
							<View key={seat.id} role="listitem">
								<ListRow
									title={look.name}
									subtitle={labels.filter(Boolean).join(" · ") || undefined}
									className="px-3"
									leading={
										<>
											{places.size > 0 && (
												<Text
													variant="mono"
													tone={tone}
													className="min-w-3 text-[14px]"
												>
													{places.get(seat.id) ?? "–"}
												</Text>
											)}
											<Avatar {...look} size={32} />
										</>
									}
									trailing={
										<>
											{seat.isWinner && (
												<Icon name="crown" tone="win" label="Winner" />
											)}
											{seat.total !== null && (
												<Text variant="figure" tone={tone}>
													{formatScore(seat.total)}
												</Text>
											)}
										</>
									}
								/>
							</View>
						);
					})}
				</View>
			)}
		</View>
	);
}
