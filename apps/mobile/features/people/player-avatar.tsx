import type { ReactNode } from "react";
import { listInitials } from "@lidlift/core/people/initials";
import { profilePlayer, type Player } from "@lidlift/core/plays/seats";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { Avatar } from "@lidlift/ui/avatar";
import { useLibrary } from "@/lib/library/use-library";
import { usePlayerLook } from "./use-player-look";

export function PlayerAvatar({
	player,
	size,
}: {
	player: Player;
	size?: number;
}): ReactNode {
	const { initials, color } = usePlayerLook()(player);
	return <Avatar initials={initials} color={color} size={size} />;
}

/** Gray for a profile that is not in the library, such as a search result. */
export function ProfileAvatar({
	profile: { id, displayName },
	size,
}: {
	profile: Pick<PublicProfile, "id" | "displayName">;
	size?: number;
}): ReactNode {
	const isKnown = useLibrary(({ people }) => people.has(id));
	return isKnown ? (
		<PlayerAvatar player={profilePlayer(id)} size={size} />
	) : (
		<Avatar initials={listInitials(displayName)[0]} color="gray" size={size} />
	);
}
