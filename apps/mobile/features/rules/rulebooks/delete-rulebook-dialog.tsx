import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { Dialog } from "@lidlift/ui/dialog";
import { showToast } from "@lidlift/ui/lib/toast";
import { api } from "@/lib/api";
import { refreshRules } from "../rules-queries";

export function DeleteRulebookDialog({
	rulebook: { id, name, householdId },
	onClose,
}: {
	rulebook: Rulebook;
	onClose: () => void;
}): ReactNode {
	const { mutate, isPending, error } = useMutation({
		mutationFn: () => api.call(rulesRoutes.deleteRulebook, { params: { id } }),
		async onSuccess() {
			await refreshRules();
			onClose();
			showToast("Rulebook deleted");
		},
	});
	return (
		<Dialog
			open
			danger
			title={`Delete ${name}?`}
			message={`${householdId ? "Your household loses it too. " : ""}Earlier answers stay, but their pages will no longer open.`}
			confirmLabel="Delete"
			busy={isPending}
			error={error?.message}
			onConfirm={() => mutate()}
			onClose={onClose}
		/>
	);
}
