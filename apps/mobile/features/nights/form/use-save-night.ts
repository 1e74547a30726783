import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { NightFields } from "@lidlift/forms/night/night-values";
import { useResolveParty } from "@/features/people/use-resolve-party";
import { newId } from "@/lib/library/new-id";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";

interface Submission {
	fields: NightFields;
	changes: Partial<NightFields>;
}

/** Queues a new night, or the changes to the night `editedId`. Resolves to the night's id. */
export function useSaveNight(
	editedId: string | undefined,
): UseMutationResult<string, Error, Submission> {
	const edit = useEdit();
	const resolveParty = useResolveParty();
	const cachedGames = useLibrary((library) => library.games);

	return useMutation({
		async mutationFn({ fields, changes }) {
			const id = editedId ?? newId();
			const { players, games, ...details } = editedId ? changes : fields;
			const body = {
				...details,
				...(players && (await resolveParty(players))),
				...(games && { gameIds: games.map((game) => game.id) }),
			};
			const extras = {
				games: games?.filter((game) => !cachedGames.has(game.id)),
			};

			if (editedId) {
				await edit("updateGameNight", { params: { id }, body }, extras);
			} else {
				const { title, startsAt } = fields;
				const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
				await edit(
					"createGameNight",
					{ body: { ...body, id, title, startsAt, timeZone } },
					extras,
				);
			}
			return id;
		},
	});
}
