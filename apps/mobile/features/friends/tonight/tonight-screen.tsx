import type { ReactNode } from "react";
import { profilePlayer } from "@lidlift/core/plays/seats";
import { HeaderButton } from "@lidlift/ui/header-button";
import { Screen } from "@lidlift/ui/screen";
import { useSplitLayout } from "../split-layout";
import { TonightPlanner } from "./tonight-planner";
import { getPlanNightHref, useTonightPlan } from "./use-tonight-plan";

export function TonightScreen(): ReactNode {
	const isSplit = useSplitLayout();
	const plan = useTonightPlan();
	const players = [
		...plan.friends.map(({ id }) => profilePlayer(id)),
		...plan.guests,
	];

	return (
		<Screen
			title="Tonight"
			backTo="/friends"
			width={isSplit ? "regular" : "narrow"}
			actions={
				<HeaderButton
					label="Plan a night"
					icon="calendar-plus"
					variant="primary"
					shortLabel="Plan"
					href={getPlanNightHref(players)}
				/>
			}
		>
			<TonightPlanner plan={plan} />
		</Screen>
	);
}
