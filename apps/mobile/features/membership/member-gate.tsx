import type { ReactNode } from "react";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import type { PaidFeature } from "./paid-features";
import { Paywall } from "./paywall";
import { useMembership } from "./use-membership";

/** Shows its children to members, and the paywall to everyone else. */
export function MemberGate({
	feature,
	children,
}: {
	feature?: PaidFeature;
	children: ReactNode;
}): ReactNode {
	const { active, ready } = useMembership();
	if (active) return children;
	return ready ? <Paywall feature={feature} /> : <SkeletonRows />;
}
