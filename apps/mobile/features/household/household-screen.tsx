import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { inviteCode } from "@lidlift/core/household/routes";
import { ErrorState } from "@lidlift/ui/error-state";
import { Notice } from "@lidlift/ui/notice";
import { Screen } from "@lidlift/ui/screen";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { PaymentNotices } from "@/features/membership/payment-notices";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useOnline } from "@/lib/library/use-online";
import { usePull } from "@/lib/library/use-pull";
import { useUrlParams } from "@/lib/use-url-params";
import { InHousehold } from "./in-household";
import { NoHousehold } from "./no-household";

const WATCH_MS = 5000;

/** People join while the owner looks on, so this screen pulls more often than the slow beat. */
function useFrequentPull(): void {
	useQuery({
		queryKey: ["household-watch"],
		queryFn: usePull(),
		enabled: useIsFocused(),
		refetchInterval: WATCH_MS,
	});
}

export function HouseholdScreen(): ReactNode {
	const household = useLibrary(({ account }) => account.household);
	const { ready, error, retry } = useLoadState("shelf");
	const online = useOnline();
	const [{ code }, setParams] = useUrlParams();
	const invitedTo = inviteCode.safeParse(code).data;
	useFrequentPull();

	function body() {
		if (error) return <ErrorState cause={error} onRetry={retry} />;
		if (!ready) return <SkeletonRows />;
		if (household) return <InHousehold household={household} />;
		return (
			<NoHousehold
				invitedWith={invitedTo}
				onAnswered={() => setParams({ code: undefined })}
			/>
		);
	}

	return (
		<Screen title="Household" backTo="/you" scroll>
			{ready && !online && (
				<Notice
					icon="cloud-off-outline"
					title="You're offline"
					message="Joining, inviting and leaving need a connection."
				/>
			)}
			{household && invitedTo && invitedTo !== household.inviteCode ? (
				<Notice
					tone="accent"
					message="You're already in a household. To accept another invite, leave this one first."
				/>
			) : null}
			<PaymentNotices />
			{body()}
		</Screen>
	);
}
