import { describeTimeSince, type Day } from "../days";
import { formatDate } from "../formats";
import type { Library } from "../library";
import type { Loan } from "./collection";
import { isOverdue } from "./open-loans";

/** "3 weeks ago · due 12 Feb 2027". */
export function describeLoanDates(loan: Loan, today: Day): string {
	const timeSince = describeTimeSince(loan.lentOn, today);
	const start = timeSince.charAt(0).toUpperCase() + timeSince.slice(1);
	if (!loan.dueOn) return start;
	const dueDate = formatDate(loan.dueOn, "medium");
	return isOverdue(loan, today)
		? `Was due ${dueDate}`
		: `${start} · due ${dueDate}`;
}

/** Follows a rename wherever the viewer knows the borrower. */
export function getBorrowerName(
	{ borrowerId, guestId, borrowerName }: Loan,
	{ people, guests }: Pick<Library, "people" | "guests">,
): string {
	return (
		people.get(borrowerId ?? "")?.displayName ??
		guests.get(guestId ?? "")?.name ??
		borrowerName
	);
}
