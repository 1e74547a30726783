import type { ReactNode } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { IconButton } from "@lidlift/ui/icon-button";
import { goBack } from "@lidlift/ui/lib/go-back";
import { toastFailure } from "@/lib/toast-failure";
import { useDeletePlay } from "../use-delete-play";

export function LoggerActions({ play }: { play: Play }): ReactNode {
	const deletePlay = useDeletePlay();

	async function handleDelete() {
		await deletePlay(play);
		goBack("/plays");
	}

	return (
		<>
			<IconButton
				icon="pencil-outline"
				label="Edit play"
				href={`/log-play?playId=${play.id}`}
			/>
			<IconButton
				icon="trash-can-outline"
				label="Delete play"
				onPress={() => toastFailure(handleDelete())}
				className="-mr-2.5"
			/>
		</>
	);
}
