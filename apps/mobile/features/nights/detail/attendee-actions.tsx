import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import type { NightPlan } from "@lidlift/core/nights/collection";
import { nightRoutes } from "@lidlift/core/nights/routes";
import type { Attendee, Night } from "@lidlift/core/nights/schemas";
import { pickChangedFields } from "@lidlift/forms/pick-changed-fields";
import { Dialog } from "@lidlift/ui/dialog";
import { IconButton } from "@lidlift/ui/icon-button";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { PersonMenu } from "@/features/moderation/person-menu";
import { api } from "@/lib/api";
import { useEdit } from "@/lib/library/use-edit";

interface AttendeeActionsProps {
	plan: NightPlan;
	attendee: Attendee;
	setNight: (night: Night) => Promise<void>;
}

/** The host's controls for one attendee. */
export function AttendeeActions({
	plan,
	attendee,
	setNight,
}: AttendeeActionsProps): ReactNode {
	const edit = useEdit();
	const [isDialogOpen, setDialogOpen] = useState(false);
	const { profile, guestId, name } = attendee;

	const removal = useMutation({
		async mutationFn() {
			const params = { id: plan.id };
			const body = pickChangedFields(plan, {
				profileIds: plan.profileIds.filter((id) => id !== profile?.id),
				guestIds: plan.guestIds.filter((id) => id !== guestId),
			});
			const hasReply = attendee.id !== guestId;
			if (hasReply)
				await setNight(
					await api.call(nightRoutes.removeNightReply, {
						params: { ...params, replyId: attendee.id },
					}),
				);
			if (Object.keys(body).length > 0)
				await edit("updateGameNight", { params, body });
		},
		onSuccess: () => setDialogOpen(false),
	});

	return (
		<>
			<IconButton
				icon="close"
				label={`Remove ${name}`}
				onPress={() => setDialogOpen(true)}
			/>
			{profile && (
				<PersonMenu
					person={profile}
					subject={{ kind: "night", id: plan.id }}
					label={`More about ${name}`}
				/>
			)}
			<Dialog
				open={isDialogOpen}
				danger
				title={`Remove ${name}?`}
				message="Their reply and votes are deleted. Anyone with the link can reply again until you renew it."
				confirmLabel="Remove"
				busy={removal.isPending}
				error={removal.error && errorMessage(removal.error)}
				onConfirm={() => removal.mutate()}
				onClose={() => setDialogOpen(false)}
			/>
		</>
	);
}
