import type { ReactNode } from "react";
import type { Group } from "@lidlift/core/people/groups";
import type { Player } from "@lidlift/core/plays/seats";
import { pickChangedFields } from "@lidlift/forms/pick-changed-fields";
import { showToast } from "@lidlift/ui/lib/toast";
import { useEdit } from "@/lib/library/use-edit";
import { toastFailure } from "@/lib/toast-failure";
import { PartySheet } from "./party-sheet";

interface GroupSheetProps {
	/** The group as it was when the sheet opened. Undefined for a new one. */
	group?: Group;
	players: Player[];
	onClose: () => void;
}

export function GroupSheet({
	group,
	players,
	onClose,
}: GroupSheetProps): ReactNode {
	const edit = useEdit();

	async function deleteGroup(deleted: Group) {
		await edit("deleteGroup", { params: { id: deleted.id } });
		onClose();
		showToast("Group deleted", {
			onUndo: () => toastFailure(edit("createGroup", { body: deleted })),
		});
	}

	return (
		<PartySheet
			title={group ? "Edit group" : "New group"}
			namePlaceholder="Thursday night"
			initialName={group?.name ?? ""}
			initialPlayers={players}
			onSave={async (fields) => {
				if (group)
					await edit("updateGroup", {
						params: { id: group.id },
						body: pickChangedFields(group, fields),
					});
				else await edit("createGroup", { body: fields });
				showToast("Group saved");
			}}
			onDelete={group && (() => toastFailure(deleteGroup(group)))}
			onClose={onClose}
		/>
	);
}
