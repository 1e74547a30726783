import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Billing, Plan } from "@lidlift/core/membership/billing";
import { Button } from "@lidlift/ui/button";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Notice } from "@lidlift/ui/notice";
import { Text } from "@lidlift/ui/text";
import { withStoreTimeout } from "@/lib/billing";
import { useLibrary } from "@/lib/library/use-library";
import { PlanCard } from "./plan-card";
import { usePendingReceipt } from "./use-pending-receipt";
import { useRedeem } from "./use-redeem";

export function Checkout({
	billing,
	plans,
}: {
	billing: Billing;
	plans: Plan[];
}): ReactNode {
	const hasHousehold = useLibrary(({ account }) => account.household !== null);
	const [planId, setPlanId] = useState(plans[0]?.id ?? "");
	const redeem = useRedeem();
	const { receipt, loaded } = usePendingReceipt();
	const underWay = redeem.isPending && redeem.variables.purpose;
	const { data: unredeemed } = useQuery({
		queryKey: ["entitlement"],
		queryFn: () => billing.getEntitlement(),
	});

	if (!loaded) return null;
	// The store has charged, so Buy must not be offered again.
	if (receipt && underWay !== "buy")
		return (
			<Notice
				tone="accent"
				icon="clock-outline"
				title="The store has your purchase"
				message="We couldn't confirm it yet. Lidlift keeps trying, so you don't need to buy again."
			>
				<Button
					label="Confirm now"
					size="small"
					busy={redeem.isPending}
					onPress={() =>
						redeem.mutate({
							purpose: "restore",
							askStore: async () => ({ receipt }),
						})
					}
				/>
			</Notice>
		);

	return (
		<View className="gap-3">
			<View
				role="radiogroup"
				aria-label="Plan"
				className="flex-row flex-wrap gap-3"
			>
				{plans.map((plan) => (
					<PlanCard
						key={plan.id}
						plan={plan}
						isSelected={plan.id === planId}
						onPress={() => setPlanId(plan.id)}
					/>
				))}
			</View>
			{redeem.error ? (
				<Notice tone="danger" message={errorMessage(redeem.error)} />
			) : unredeemed ? (
				<Notice
					tone="accent"
					message="This device knows of an earlier purchase. Try restoring it before you buy again."
				/>
			) : null}
			<Button
				label="Buy membership"
				variant="primary"
				busy={underWay === "buy"}
				disabled={underWay === "restore"}
				onPress={() =>
					redeem.mutate({
						purpose: "buy",
						askStore: () => billing.purchase(planId),
					})
				}
			/>
			<Button
				label="Restore purchase"
				busy={underWay === "restore"}
				disabled={underWay === "buy"}
				onPress={() =>
					redeem.mutate({
						purpose: "restore",
						askStore: () => withStoreTimeout(billing.restore()),
					})
				}
			/>
			<Text variant="muted">
				It renews until you cancel it in the store.
				{hasHousehold
					? ""
					: " Buying starts a household of one with your games, and you can invite others later."}
			</Text>
		</View>
	);
}
