import type { ReactNode } from "react";
import { guestPlayer, type Player } from "@lidlift/core/plays/seats";
import { ListRow } from "@lidlift/ui/list-row";
import { useCreateGuest } from "@/features/people/use-create-guest";
import { toastFailure } from "@/lib/toast-failure";

interface NewPlayerRowsProps {
	name: string;
	/** A guest record with this name exists. */
	hasNamesake: boolean;
	onAdd: (player: Player) => void;
}

export function NewPlayerRows({
	name,
	hasNamesake,
	onAdd,
}: NewPlayerRowsProps): ReactNode {
	const createGuest = useCreateGuest();
	if (hasNamesake)
		return (
			<ListRow
				icon="account-plus-outline"
				title={`A different ${name}`}
				subtitle="Someone else with the same name"
				onPress={() => toastFailure(createGuest({ name }).then(onAdd))}
			/>
		);
	return (
		<>
			<ListRow
				icon="account-plus-outline"
				title={name}
				subtitle="Add as a new guest"
				onPress={() => onAdd(guestPlayer(name))}
			/>
			<ListRow
				icon="robot-outline"
				title="Add as a bot"
				subtitle="Bots stay out of people's stats"
				onPress={() =>
					toastFailure(createGuest({ name, isBot: true }).then(onAdd))
				}
			/>
		</>
	);
}
