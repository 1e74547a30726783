import { useState, type ReactNode } from "react";
import { householdRoutes } from "@lidlift/core/household/routes";
import { Dialog } from "@lidlift/ui/dialog";
import { TextField } from "@lidlift/ui/text-field";
import { api } from "@/lib/api";
import { resetErrorOnChange } from "@/lib/reset-error-on-change";
import { BringGames } from "./bring-games";
import { useHouseholdChange } from "./use-household-change";

export function JoinDialog({
	invitedWith = "",
	onClose,
}: {
	invitedWith?: string;
	onClose: () => void;
}): ReactNode {
	const [code, setCode] = useState(invitedWith);
	const [bringGames, setBringGames] = useState(true);
	const join = useHouseholdChange(
		() =>
			api.call(householdRoutes.joinHousehold, { body: { code, bringGames } }),
		"You joined the household",
		onClose,
	);
	return (
		<Dialog
			open
			title="Join a household"
			message="Its shelf takes the place of your own for as long as you stay."
			confirmLabel="Join"
			busy={join.isPending}
			onConfirm={join.mutate}
			onClose={onClose}
		>
			<TextField
				label="Invite code"
				placeholder="XXXX-XXXX"
				hint="The household's owner has it."
				value={code}
				onChangeText={resetErrorOnChange(join, setCode)}
				onSubmitEditing={() => join.isPending || join.mutate()}
				error={join.error?.message}
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				autoFocus={!invitedWith}
				enterKeyHint="go"
				// On Android, `textTransform` makes a TextInput duplicate typed characters.
				inputClassName="font-mono web:uppercase tracking-[2px]"
			/>
			<BringGames value={bringGames} onChange={setBringGames} />
		</Dialog>
	);
}
