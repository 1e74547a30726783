import type { ReactNode } from "react";
import { formatDate } from "@lidlift/core/formats";
import type {
	Membership,
	Subscription,
} from "@lidlift/core/membership/schemas";
import { Notice } from "@lidlift/ui/notice";
import { useMembership } from "./use-membership";

const WARNINGS = {
	household: {
		title: "Your household pays twice",
		explanation: "One membership covers everyone, so only one is needed.",
	},
	formerHousehold: {
		title: "You still pay for a membership",
		explanation:
			"It stayed with your former household, and no longer covers you.",
	},
	nobody: {
		title: "You still pay for a membership",
		explanation:
			"Its household has ended, so it covers nobody until you restore the purchase.",
	},
};

function listUnneededSubscriptions({
	subscriptions,
	paidTwice,
}: Membership): Subscription[] {
	return subscriptions.filter(
		({ covers }) => covers !== "household" || paidTwice,
	);
}

/** Warns of each subscription that the user pays for without benefit. */
export function PaymentNotices(): ReactNode {
	const { data: membership } = useMembership().details;
	if (!membership) return null;
	return listUnneededSubscriptions(membership).map(
		({ covers, renewsAt }, index) => (
			<Notice
				key={index}
				tone="win"
				icon="alert-outline"
				title={WARNINGS[covers].title}
				message={`${WARNINGS[covers].explanation} Unless you cancel in the store, you are charged again on ${formatDate(renewsAt, "long")}.`}
			/>
		),
	);
}
