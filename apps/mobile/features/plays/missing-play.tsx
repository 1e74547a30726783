import type { ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Screen } from "@lidlift/ui/screen";
import { openTab } from "@/lib/open-tab";
import { PlaysLoader } from "./plays-loader";

/** In place of a play that this device doesn't have, or not yet. */
export function MissingPlay({ title }: { title: string }): ReactNode {
	return (
		<Screen title={title} backTo="/plays" scroll>
			<PlaysLoader>
				<EmptyState
					icon="dice-multiple-outline"
					title="Play not found"
					message="It may have been deleted, or you are no longer in it."
				>
					<Button label="See your plays" href="/plays" follow={openTab} />
				</EmptyState>
			</PlaysLoader>
		</Screen>
	);
}
