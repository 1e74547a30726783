import { useState, type ReactNode } from "react";
import { householdRoutes } from "@lidlift/core/household/routes";
import { Dialog } from "@lidlift/ui/dialog";
import { api } from "@/lib/api";
import { BringGames } from "./bring-games";
import { useHouseholdChange } from "./use-household-change";

export function CreateDialog({ onClose }: { onClose: () => void }): ReactNode {
	const [bringGames, setBringGames] = useState(true);
	const create = useHouseholdChange(
		() => api.call(householdRoutes.createHousehold, { body: { bringGames } }),
		"Household created",
		onClose,
	);
	return (
		<Dialog
			open
			title="Create a household"
			message="A shared shelf takes the place of your own, and you get a code to invite others with."
			confirmLabel="Create"
			busy={create.isPending}
			error={create.error?.message}
			onConfirm={create.mutate}
			onClose={onClose}
		>
			<BringGames value={bringGames} onChange={setBringGames} />
		</Dialog>
	);
}
