import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { limits } from "@lidlift/core/limits";
import type { Party } from "@lidlift/core/people/party-schema";
import type { Player } from "@lidlift/core/plays/seats";
import { Button } from "@lidlift/ui/button";
import { useDiscardGuard } from "@lidlift/ui/discard-guard";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Sheet } from "@lidlift/ui/sheet";
import { TextField } from "@lidlift/ui/text-field";
import { resetErrorOnChange } from "@/lib/reset-error-on-change";
import { PartyField } from "./party-field";
import { useResolveParty } from "./use-resolve-party";

interface PartySheetProps {
	title: string;
	namePlaceholder: string;
	initialName: string;
	initialPlayers: Player[];
	onSave: (fields: Party & { name: string }) => Promise<void>;
	/** Adds a Delete button. */
	onDelete?: () => void;
	onClose: () => void;
}

/** The form for the name and players of a group or a campaign. Mount it to open it. */
export function PartySheet({
	title,
	namePlaceholder,
	initialName,
	initialPlayers,
	onSave,
	onDelete,
	onClose,
}: PartySheetProps): ReactNode {
	const resolveParty = useResolveParty();
	const [initial] = useState({ name: initialName, players: initialPlayers });
	const [name, setName] = useState(initial.name);
	const [players, setPlayers] = useState(initial.players);

	const save = useMutation({
		async mutationFn() {
			const party = await resolveParty(players);
			await onSave({ name: name.trim(), ...party });
			onClose();
		},
	});
	const isChanged = name !== initial.name || players !== initial.players;
	const guard = useDiscardGuard(isChanged && !save.isPending);

	return (
		<Sheet
			open
			title={title}
			onClose={() => guard.requestExit(onClose)}
			footer={
				<>
					{onDelete && <Button label="Delete" onPress={onDelete} />}
					<Button
						label="Save"
						variant="primary"
						disabled={players.length === 0}
						busy={save.isPending}
						onPress={() => save.mutate()}
						className="flex-1"
					/>
				</>
			}
		>
			<TextField
				label="Name"
				placeholder={namePlaceholder}
				autoFocus={initial.name === ""}
				autoComplete="off"
				maxLength={limits.nameLength}
				value={name}
				error={save.error && errorMessage(save.error)}
				onChangeText={resetErrorOnChange(save, setName)}
			/>
			<PartyField players={players} onChange={setPlayers} />
			{guard.dialog}
		</Sheet>
	);
}
