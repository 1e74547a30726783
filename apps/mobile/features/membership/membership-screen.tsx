import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { goBack } from "@lidlift/ui/lib/go-back";
import { Screen } from "@lidlift/ui/screen";
import { ActiveMembership } from "./active-membership";
import { MemberGate } from "./member-gate";
import { paidFeatures } from "./paid-features";
import { useMembership } from "./use-membership";

export function MembershipScreen(): ReactNode {
	const params = useLocalSearchParams();
	const feature = [...paidFeatures.keys()].find(
		(key) => key === params.feature,
	);
	const { active } = useMembership();
	return (
		<Screen
			title="Membership"
			backTo="/you"
			footer={
				active &&
				feature && (
					<Button
						label="Continue"
						variant="primary"
						className="flex-1"
						onPress={() => goBack("/")}
					/>
				)
			}
		>
			<MemberGate feature={feature}>
				<ActiveMembership />
			</MemberGate>
		</Screen>
	);
}
