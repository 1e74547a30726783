import type { ReactNode } from "react";
import { formatDate } from "@lidlift/core/formats";
import { compareText } from "@lidlift/core/names";
import { isNightPast } from "@lidlift/core/nights/night-time";
import type { Invitation, NightDetails } from "@lidlift/core/nights/schemas";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { HeaderButton } from "@lidlift/ui/header-button";
import { ListRow } from "@lidlift/ui/list-row";
import { Screen } from "@lidlift/ui/screen";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SectionLabel } from "@lidlift/ui/section-label";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { LoadNotice } from "@/features/games/load-notice";
import { useCollection } from "@/lib/library/use-collection";
import { useLoadState } from "@/lib/library/use-load-state";
import { useToday } from "@/lib/use-today";
import { describeAnswer } from "./attendance";
import { DateTile } from "./date-tile";
import { useInvitations, useNight } from "./night-queries";

const MAX_PREFETCHED_NIGHT_COUNT = 3;
const PLAN_BUTTON_PROPS = {
	label: "Plan a night",
	icon: "calendar-plus",
	variant: "primary",
	href: "/plan-night",
} as const;

function describeNight(night: NightDetails | Invitation): string {
	if (night.isCancelled) return "Cancelled";
	const time = `${formatDate(night.startsAt, "weekdayOnly")} ${formatDate(night.startsAt, "time")}`;
	return "hostName" in night
		? `${time} · ${night.hostName} · ${describeAnswer(night.answer)}`
		: `${time} · You're hosting`;
}

/** Stores a night on the device, so that it opens offline without having been opened before. */
function NightPrefetch({ id }: { id: string }): ReactNode {
	useNight(id);
	return null;
}

export function NightsScreen(): ReactNode {
	const today = useToday();
	const plans = useCollection("gameNights");
	const { ready } = useLoadState("plays");
	const { data: invitations, error, refetch } = useInvitations();
	const nights = [...plans, ...(invitations ?? [])].sort((a, b) =>
		compareText(a.startsAt, b.startsAt),
	);
	const upcoming = nights.filter((night) => !isNightPast(night, today));
	const past = nights.filter((night) => isNightPast(night, today)).reverse();
	const isLoading = !error && !(ready && invitations);

	return (
		<Screen
			title="Game nights"
			backTo="/friends"
			width="narrow"
			actions={
				nights.length > 0 && (
					<HeaderButton {...PLAN_BUTTON_PROPS} shortLabel="Plan" />
				)
			}
		>
			{upcoming.slice(0, MAX_PREFETCHED_NIGHT_COUNT).map(({ id }) => (
				<NightPrefetch key={id} id={id} />
			))}
			<ScreenList
				data={[...upcoming, ...past]}
				renderItem={({ item }) => (
					<>
						{item === upcoming[0] && <SectionLabel>Coming up</SectionLabel>}
						{item === past[0] && (
							<SectionLabel className="pt-4">Earlier</SectionLabel>
						)}
						<ListRow
							href={`/nights/${item.id}`}
							title={item.title}
							subtitle={describeNight(item)}
							leading={<DateTile startsAt={item.startsAt} />}
						/>
					</>
				)}
				ListHeaderComponent={
					<LoadNotice
						error={error}
						onRetry={refetch}
						offlineMessage="These are your nights as last synced."
					/>
				}
				ListEmptyComponent={
					isLoading ? (
						<SkeletonRows />
					) : (
						<EmptyState
							icon="calendar-star"
							title="No game nights yet"
							message="Pick a date and send one link. Everyone can reply and vote on the games, with or without an account."
						>
							<Button {...PLAN_BUTTON_PROPS} />
						</EmptyState>
					)
				}
			/>
		</Screen>
	);
}
