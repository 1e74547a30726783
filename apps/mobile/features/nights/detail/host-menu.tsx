import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { isNightPast } from "@lidlift/core/nights/night-time";
import { nightRoutes } from "@lidlift/core/nights/routes";
import type { Night } from "@lidlift/core/nights/schemas";
import { Dialog } from "@lidlift/ui/dialog";
import { IconButton } from "@lidlift/ui/icon-button";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { goBack } from "@lidlift/ui/lib/go-back";
import { showToast } from "@lidlift/ui/lib/toast";
import { MenuSheet } from "@lidlift/ui/menu-sheet";
import { api } from "@/lib/api";
import { useEdit } from "@/lib/library/use-edit";
import { useToday } from "@/lib/use-today";

const DIALOGS = {
	renew: {
		title: "Renew the link?",
		message: "The old link stops working. Replies and votes stay.",
		confirmLabel: "Renew link",
	},
	cancel: {
		title: "Cancel this night?",
		message:
			"Everyone with an account is told. The others see it when they open the link.",
		confirmLabel: "Cancel night",
		cancelLabel: "Keep it",
		danger: true,
	},
	delete: {
		title: "Delete this night?",
		message:
			"Its link, replies and votes are deleted for everyone. Logged plays stay.",
		confirmLabel: "Delete",
		danger: true,
	},
};

type Action = keyof typeof DIALOGS;

export function HostMenu({
	night,
	setNight,
}: {
	night: Night;
	setNight: (night: Night) => Promise<void>;
}): ReactNode {
	const edit = useEdit();
	const today = useToday();
	const [isMenuOpen, setMenuOpen] = useState(false);
	const [pendingAction, setPendingAction] = useState<Action>();
	const params = { id: night.id };
	const isUpcoming = !night.isCancelled && !isNightPast(night, today);

	const actions: Record<Action, () => Promise<void>> = {
		async renew() {
			await setNight(await api.call(nightRoutes.renewNightLink, { params }));
			showToast("Link renewed");
		},
		cancel: () =>
			edit("updateGameNight", { params, body: { isCancelled: true } }),
		async delete() {
			await edit("deleteGameNight", { params });
			goBack("/nights");
		},
	};
	const mutation = useMutation({
		mutationFn: (action: Action) => actions[action](),
		onSuccess: () => setPendingAction(undefined),
	});

	return (
		<>
			<IconButton
				icon="dots-vertical"
				label="More"
				onPress={() => setMenuOpen(true)}
				className="-mr-2.5"
			/>
			<MenuSheet
				open={isMenuOpen}
				title={night.title}
				onClose={() => setMenuOpen(false)}
				items={[
					!night.isCancelled && {
						label: "Edit",
						icon: "pencil-outline",
						onPress: () => router.push(`/plan-night?edit=${night.id}`),
					},
					{
						label: "Repeat",
						hint: "The same people, time and place on another day",
						icon: "repeat",
						onPress: () => router.push(`/plan-night?repeat=${night.id}`),
					},
					night.url !== null && {
						label: "Renew the link",
						icon: "link-variant",
						onPress: () => setPendingAction("renew"),
					},
					isUpcoming && {
						label: "Cancel the night",
						icon: "calendar-remove",
						danger: true,
						onPress: () => setPendingAction("cancel"),
					},
					!isUpcoming && {
						label: "Delete the night",
						icon: "trash-can-outline",
						danger: true,
						onPress: () => setPendingAction("delete"),
					},
				]}
			/>
			{pendingAction && (
				<Dialog
					open
					{...DIALOGS[pendingAction]}
					busy={mutation.isPending}
					error={mutation.error && errorMessage(mutation.error)}
					onConfirm={() => mutation.mutate(pendingAction)}
					onClose={() => {
						setPendingAction(undefined);
						mutation.reset();
					}}
				/>
			)}
		</>
	);
}
