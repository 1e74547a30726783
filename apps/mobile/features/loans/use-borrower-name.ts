import { useMemo } from "react";
import { GuestIndex } from "@lidlift/core/guests/guest-index";
import type { Loan } from "@lidlift/core/loans/collection";
import { useLibrary } from "@/lib/library/use-library";

/** Follows a rename wherever the viewer knows the borrower. */
export function useBorrowerName(): (loan: Loan) => string {
	const people = useLibrary((library) => library.people);
	const guests = useLibrary((library) => library.guests);
	return useMemo(() => {
		const guestIndex = new GuestIndex(guests.values());
		return ({ borrowerId, guestId, borrowerName }: Loan) =>
			people.get(borrowerId ?? "")?.displayName ??
			guestIndex.findById(guestId)?.name ??
			borrowerName;
	}, [people, guests]);
}
