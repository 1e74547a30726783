import dayjs from "dayjs";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { addToDay } from "@lidlift/core/days";
import type { Library } from "@lidlift/core/library";
import { gameNights, type NightPlan } from "@lidlift/core/nights/collection";
import { getRepeatDay, getStartDay } from "@lidlift/core/nights/night-time";
import { listPartyPlayers } from "@lidlift/core/people/party";
import { profilePlayer } from "@lidlift/core/plays/seats";
import type { NightValues } from "@lidlift/forms/night/night-values";
import { Screen } from "@lidlift/ui/screen";
import { useTonightPlan } from "@/features/friends/tonight/use-tonight-plan";
import { getFirstName } from "@/features/people/first-name";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useSyncStatus } from "@/lib/library/use-sync-status";
import { RequestFallback } from "@/lib/request-fallback";
import { useToday } from "@/lib/use-today";
import { MissingNight } from "../missing-night";
import { useNight } from "../night-queries";
import { NightForm } from "./night-form";

const DEFAULT_TIME = "19:30";

function toNightValues(plan: NightPlan, library: Library): NightValues {
	const profileIds = plan.profileIds.filter(
		(id) => library.people.get(id)?.isFriend,
	);
	return {
		title: plan.title,
		day: getStartDay(plan),
		time: dayjs(plan.startsAt).format("HH:mm"),
		durationMin: plan.durationMin,
		place: plan.place ?? "",
		players: listPartyPlayers({ profileIds, guestIds: plan.guestIds }, library),
		games: plan.gameIds.flatMap((id) => library.games.get(id) ?? []),
	};
}

function EditNightForm({ plan }: { plan: NightPlan }): ReactNode {
	const library = useLibrary();
	const hasUnsentEdits = useSyncStatus().waiting > 0;
	const attendees = useNight(plan.id).data?.attendees ?? [];
	// An imported plan names friends who are not invited. They start unselected, so that selecting them invites them.
	const profileIds = plan.profileIds.filter(
		(id) =>
			hasUnsentEdits || attendees.some(({ profile }) => profile?.id === id),
	);
	return (
		<NightForm
			editedId={plan.id}
			initialValues={toNightValues({ ...plan, profileIds }, library)}
		/>
	);
}

/** Edits the night `edit`, repeats the night `repeat`, or plans a new one with the party in Tonight's URL parameters. */
export function PlanNightScreen(): ReactNode {
	const params = useLocalSearchParams<{
		edit?: string;
		repeat?: string;
		title?: string;
	}>();
	const today = useToday();
	const library = useLibrary();
	const { ready, error, retry } = useLoadState("plays");
	const { friends, guests } = useTonightPlan();

	if (!ready)
		return (
			<Screen title="Plan a night" nav="close" backTo="/nights" width="narrow">
				<RequestFallback error={error} onRetry={retry} />
			</Screen>
		);

	const sourceId = params.edit ?? params.repeat;
	if (!sourceId) {
		const hasTimePassed = dayjs().isAfter(`${today}T${DEFAULT_TIME}`);
		return (
			<NightForm
				initialValues={{
					title: String(
						params.title ??
							`Games at ${getFirstName(library.account.profile)}'s`,
					),
					day: hasTimePassed ? addToDay(today, 1, "day") : today,
					time: DEFAULT_TIME,
					durationMin: gameNights.defaults.durationMin,
					place: "",
					players: [...friends.map(({ id }) => profilePlayer(id)), ...guests],
					games: null,
				}}
			/>
		);
	}

	const plan = library.gameNights.get(sourceId);
	if (!plan) return <MissingNight />;
	if (params.edit) return <EditNightForm plan={plan} />;
	return (
		<NightForm
			initialValues={{
				...toNightValues(plan, library),
				day: getRepeatDay(plan, today),
				games: null,
			}}
		/>
	);
}
