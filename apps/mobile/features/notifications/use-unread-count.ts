import { useMemo } from "react";
import type { Loan } from "@lidlift/core/loans/collection";
import { isOverdue } from "@lidlift/core/loans/open-loans";
import { useCollection } from "@/lib/library/use-collection";
import { useDismissedKeys } from "@/lib/library/use-dismissed-keys";
import { useLibrary } from "@/lib/library/use-library";
import { useToday } from "@/lib/use-today";

interface OverdueLoans {
	overdueLoans: Loan[];
	unreadLoans: Loan[];
	markLoanRead: (loan: Loan) => void;
}

/** Includes the due date, so that a loan is unread again when it passes a new one. */
function getLoanKey({ id, dueOn }: Loan): string {
	return `${id}:${dueOn}`;
}

/** Computed on the device, because "overdue" depends on the device's time zone. */
export function useOverdueLoans(): OverdueLoans {
	const loans = useCollection("loans");
	const today = useToday();
	const { keys: readKeys, dismissKey } = useDismissedKeys("read-overdue-loans");
	const overdueLoans = useMemo(
		() => loans.filter((loan) => isOverdue(loan, today)),
		[loans, today],
	);
	return {
		overdueLoans,
		unreadLoans: readKeys
			? overdueLoans.filter((loan) => !readKeys.includes(getLoanKey(loan)))
			: [],
		markLoanRead: (loan) => dismissKey(getLoanKey(loan)),
	};
}

/** The badge of What's new. A request counts until it is answered, and everything else until it is seen. */
export function useUnreadCount(): number {
	const syncedCount = useLibrary(
		({ account }) =>
			account.waitingRequests + (account.unreadNotificationCount ?? 0),
	);
	return syncedCount + useOverdueLoans().unreadLoans.length;
}
