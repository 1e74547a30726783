import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { Dialog } from "@lidlift/ui/dialog";
import { ListRow } from "@lidlift/ui/list-row";
import { api } from "@/lib/api";
import { useSession } from "@/lib/session";
import { DeleteAccountDialog } from "./delete-account-dialog";
import { RowGroup } from "./row-group";
import { useSignOut } from "./use-sign-out";

export function AccountRows(): ReactNode {
	const { email } = useSession();
	const { signOut, dialog } = useSignOut();
	const [asking, setAsking] = useState<"everywhere" | "delete">();
	const close = () => setAsking(undefined);
	const everywhere = useMutation({
		mutationFn: () => api.call(authRoutes.endOtherSessions, {}),
		onSuccess() {
			close();
			signOut();
		},
	});

	return (
		<RowGroup label="Account">
			<ListRow
				icon="logout"
				title="Sign out"
				subtitle={email}
				onPress={signOut}
			/>
			<ListRow
				icon="devices"
				title="Sign out everywhere"
				subtitle="For a lost phone or a borrowed computer"
				onPress={() => setAsking("everywhere")}
			/>
			<ListRow
				icon="delete-outline"
				tone="danger"
				title="Delete account"
				onPress={() => setAsking("delete")}
			/>
			<Dialog
				open={asking === "everywhere"}
				title="Sign out everywhere?"
				message="Every phone and browser, this one too, will have to sign in again."
				confirmLabel="Sign out"
				busy={everywhere.isPending}
				error={everywhere.error?.message}
				onConfirm={everywhere.mutate}
				onClose={close}
			/>
			{asking === "delete" && <DeleteAccountDialog onClose={close} />}
			{dialog}
		</RowGroup>
	);
}
