import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { notificationRoutes } from "@lidlift/core/notifications/routes";
import { Switch } from "@lidlift/ui/switch";
import { api } from "@/lib/api";
import { useLibrary } from "@/lib/library/use-library";
import { usePull } from "@/lib/library/use-pull";
import { toastFailure } from "@/lib/toast-failure";

export function MailSwitch(): ReactNode {
	const isEnabled = useLibrary(({ account }) => account.isMailEnabled ?? true);
	const pull = usePull();
	const change = useMutation({
		// Runs these mutations in series, so that the last tap wins.
		scope: { id: "mail-preference" },
		async mutationFn(isMailEnabled: boolean) {
			await api.call(notificationRoutes.setMailPreference, {
				body: { isMailEnabled },
			});
			await pull();
		},
	});
	return (
		<Switch
			label="Game night emails"
			hint="Invitations, changes and cancellations"
			value={change.isPending ? change.variables : isEnabled}
			onChange={(value) => toastFailure(change.mutateAsync(value))}
			className="min-h-14 border-b border-line py-2"
		/>
	);
}
