import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { isFinalApiError } from "@lidlift/core/http/api-error";
import type { NightPlan } from "@lidlift/core/nights/collection";
import { getStartDay, isNightPast } from "@lidlift/core/nights/night-time";
import { nightRoutes } from "@lidlift/core/nights/routes";
import type { Night } from "@lidlift/core/nights/schemas";
import { Button } from "@lidlift/ui/button";
import { goBack } from "@lidlift/ui/lib/go-back";
import { Notice } from "@lidlift/ui/notice";
import { Screen } from "@lidlift/ui/screen";
import { PersonMenu } from "@/features/moderation/person-menu";
import { api } from "@/lib/api";
import { useOnline } from "@/lib/library/use-online";
import { RequestFallback } from "@/lib/request-fallback";
import { useToday } from "@/lib/use-today";
import { AnswerField } from "../answer-field";
import { Attendance } from "../attendance";
import { MissingNight } from "../missing-night";
import { NightHeading } from "../night-heading";
import { useInvitations, useNight } from "../night-queries";
import { useReply } from "../use-reply";
import { AttendeeActions } from "./attendee-actions";
import { EditableShortlist } from "./editable-shortlist";
import { HostMenu } from "./host-menu";
import { InviteButton } from "./invite-button";
import { LogPlaySheet } from "./log-play-sheet";
import { NightResults } from "./night-results";
import { PackingList } from "./packing-list";

interface LoadedNightProps {
	savedNight: Night;
	/** Defined for the host. */
	plan: NightPlan | undefined;
	setNight: (night: Night) => Promise<void>;
}

function LoadedNight({
	savedNight,
	plan,
	setNight,
}: LoadedNightProps): ReactNode {
	const today = useToday();
	const isOnline = useOnline();
	const [isLogSheetOpen, setLogSheetOpen] = useState(false);
	const { id } = savedNight;
	const { night, answer, sendChange } = useReply(savedNight, (body) =>
		api.call(nightRoutes.replyToNight, { params: { id }, body }).then(setNight),
	);
	const host = night.attendees[0]?.profile;
	const isUpcoming = !night.isCancelled && !isNightPast(night, today);
	const isAttending = isUpcoming && answer !== "no";
	const canInvite = plan !== undefined && isUpcoming;
	const canLogPlay = !night.isCancelled && getStartDay(night) <= today;

	const menu = plan ? (
		<HostMenu night={night} setNight={setNight} />
	) : (
		host && (
			<PersonMenu
				person={host}
				subject={{ kind: "night", id }}
				onBlocked={() => goBack("/nights")}
			/>
		)
	);
	const footer = (canInvite || canLogPlay) && (
		<>
			{canInvite && <InviteButton nightId={id} isPrimary={!canLogPlay} />}
			{canLogPlay && (
				<Button
					label="Log play"
					icon="plus"
					variant="primary"
					onPress={() => setLogSheetOpen(true)}
					className="flex-1"
				/>
			)}
		</>
	);

	return (
		<Screen
			title={night.title}
			hideTitle
			backTo="/nights"
			width="narrow"
			scroll
			actions={menu}
			footer={footer}
		>
			<NightHeading
				night={night}
				calendarPath={`/api/game-nights/${id}/calendar.ics`}
			/>
			{!isOnline && (
				<Notice
					icon="cloud-off-outline"
					message="This is the plan as last synced. Replies and votes need a connection."
				/>
			)}
			{canLogPlay && <NightResults night={night} />}
			{isUpcoming && !plan && (
				<AnswerField
					night={night}
					answer={answer}
					onChange={(selected) => sendChange({ answer: selected })}
				/>
			)}
			<Attendance
				night={night}
				renderActions={(attendee) =>
					plan &&
					!attendee.isHost && (
						<AttendeeActions
							plan={plan}
							attendee={attendee}
							setNight={setNight}
						/>
					)
				}
			/>
			<EditableShortlist
				night={night}
				plan={plan}
				canVote={isAttending}
				onVote={sendChange}
				setNight={setNight}
			/>
			{isAttending && night.shortlist.length > 0 && (
				<PackingList night={night} />
			)}
			{isLogSheetOpen && (
				<LogPlaySheet night={night} onClose={() => setLogSheetOpen(false)} />
			)}
		</Screen>
	);
}

export function NightScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const { data, plan, error, refetch, setData } = useNight(id);
	// Stores the list too, so that a night opened from a link can be found offline.
	useInvitations();
	if (data)
		return <LoadedNight savedNight={data} plan={plan} setNight={setData} />;
	if (isFinalApiError(error)) return <MissingNight />;
	return (
		<Screen title="Game night" backTo="/nights" width="narrow" scroll>
			<RequestFallback error={error} onRetry={refetch} />
		</Screen>
	);
}
