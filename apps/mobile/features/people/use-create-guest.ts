import { toGuestPlayer, type Player } from "@lidlift/core/plays/seats";
import { newId } from "@/lib/library/new-id";
import { useEdit } from "@/lib/library/use-edit";

/** Creates a guest record before its first play, which a bot, a namesake and a party member need. */
export function useCreateGuest(): (fields: {
	name: string;
	isBot?: boolean;
}) => Promise<Player> {
	const edit = useEdit();
	return async (fields) => {
		const body = { ...fields, id: newId() };
		await edit("createGuest", { body });
		return toGuestPlayer(body);
	};
}
