import type { ReactNode } from "react";
import { formatDate } from "@lidlift/core/formats";
import { Button } from "@lidlift/ui/button";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { Text } from "@lidlift/ui/text";
import { Seats } from "@/features/people/seats";
import { useLibrary } from "@/lib/library/use-library";
import { MembershipLayout } from "./membership-layout";
import { PaymentNotices } from "./payment-notices";
import { useMembership } from "./use-membership";

export function ActiveMembership(): ReactNode {
	const { household, profile } = useLibrary(({ account }) => account);
	const owner = useLibrary(({ people }) =>
		people.get(household?.ownerId ?? ""),
	);
	const { details } = useMembership();
	if (!household?.membershipActive || !household.membershipRenewsAt || !owner)
		return <SkeletonRows />;

	const whose = owner.id === profile.id ? "your" : `${owner.displayName}'s`;
	return (
		<MembershipLayout
			icon="check-decagram"
			headline="Membership is active"
			pitch={`It covers everyone in ${whose} household, and ${details.data?.granted ? "ends" : "renews"} on ${formatDate(household.membershipRenewsAt, "long")}.`}
		>
			<PaymentNotices />
			<Seats label="Covered" />
			<Button label="Open household" icon="home-outline" href="/household" />
			{details.data?.boughtByYou && (
				<Text variant="muted">
					You pay for it. To change or cancel the plan, go to the store where
					you bought it. Nothing is deleted when it ends.
				</Text>
			)}
		</MembershipLayout>
	);
}
