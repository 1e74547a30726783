import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Screen } from "@lidlift/ui/screen";

export function MissingNight(): ReactNode {
	return (
		<Screen title="Game night" backTo="/nights" width="narrow" scroll>
			<EmptyState
				icon="calendar-remove"
				title="This night isn't here"
				message="It was deleted, or you're no longer invited."
			>
				<Button
					label="See your game nights"
					href="/nights"
					follow={router.replace}
				/>
			</EmptyState>
		</Screen>
	);
}
