import { useState, type ComponentProps, type ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { getPublicUrl } from "@/lib/public-url";
import { useSession } from "@/lib/session";
import { useFindOrCreateLink } from "./link-queries";
import { LinkSheet } from "./link-sheet";

export function FriendLinkButton(
	props: Omit<ComponentProps<typeof Button>, "onPress">,
): ReactNode {
	const { handle } = useSession().profile;
	const [isOpen, setIsOpen] = useState(false);
	const link = useFindOrCreateLink();

	function openSheet() {
		setIsOpen(true);
		link.mutate("friend");
	}

	// Offline, the link has no token. It still works, but shows the handle instead of the name.
	const url = link.isError ? getPublicUrl(`/u/${handle}`) : link.data?.url;
	return (
		<>
			<Button {...props} onPress={openSheet} />
			{isOpen && (
				<LinkSheet kind="friend" url={url} onClose={() => setIsOpen(false)} />
			)}
		</>
	);
}
