import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { buildManualGame } from "@lidlift/core/games/game-records";
import type { Game } from "@lidlift/core/games/schemas";
import { findNamesake } from "@lidlift/core/shelf/find-namesake";
import { FieldError } from "@lidlift/ui/field-error";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { ListRow } from "@lidlift/ui/list-row";
import { newId } from "@/lib/library/new-id";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";

interface UnlistedGameProps {
	name: string;
	onPick: (game: Game) => void;
}

/** Makes a manual game of the typed name, so that neither a prototype nor a dead signal stops a play being logged. */
export function UnlistedGame({ name, onPick }: UnlistedGameProps): ReactNode {
	const edit = useEdit();
	const library = useLibrary();
	const create = useMutation({
		async mutationFn() {
			const namesake = findNamesake({ name, year: null }, library);
			if (namesake) return onPick(namesake);
			const body = { id: newId(), name: name.trim() };
			await edit("createGame", { body });
			onPick(buildManualGame(body));
		},
	});
	if (!name) return null;
	return (
		<>
			<ListRow
				icon="plus"
				title={`Use “${name.trim()}” as typed`}
				subtitle="For a game that isn't listed"
				disabled={create.isPending}
				onPress={() => create.mutate()}
			/>
			<FieldError message={create.error && errorMessage(create.error)} />
		</>
	);
}
