import { skipToken, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { formatDate } from "@lidlift/core/formats";
import { Button } from "@lidlift/ui/button";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Notice } from "@lidlift/ui/notice";
import { Skeleton } from "@lidlift/ui/skeleton";
import { useBilling, withStoreTimeout } from "@/lib/billing";
import { Checkout } from "./checkout";
import { NotOnSaleNotice } from "./not-on-sale-notice";
import { useMembership } from "./use-membership";

/** The plans, or the reason why there are none. */
export function Offer(): ReactNode {
	const billing = useBilling();
	const { details } = useMembership();
	const plans = useQuery({
		queryKey: ["plans"],
		queryFn: billing ? () => withStoreTimeout(billing.getPlans()) : skipToken,
	});

	if (!billing || details.data?.onSale === false || plans.data?.length === 0)
		return <NotOnSaleNotice />;

	if (details.data && plans.data) {
		const { renewsAt } = details.data;
		return (
			<>
				{renewsAt && (
					<Notice
						tone="win"
						icon="calendar-alert"
						message={`Your membership ended on ${formatDate(renewsAt, "long")}. Nothing was deleted.`}
					/>
				)}
				<Checkout billing={billing} plans={plans.data} />
			</>
		);
	}

	const failed = [details, plans].find(({ isError }) => isError);
	if (!failed) return <Skeleton className="h-48" />;
	return (
		<Notice
			icon="cloud-off-outline"
			title={errorMessage(failed.error)}
			message="The plans couldn't be loaded."
		>
			<Button label="Retry" size="small" onPress={failed.refetch} />
		</Notice>
	);
}
