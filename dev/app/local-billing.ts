import { addToDay, today } from "@lidlift/core/days";
import type {
	Billing,
	Entitlement,
	Plan,
} from "@lidlift/core/membership/billing";
import { issueReceipt } from "@lidlift/dev-server/store/local-receipt";
import { askAtTill } from "./till";

const plans: Plan[] = [
	{ id: "yearly", name: "Yearly", price: "$19.99", period: "year" },
	{ id: "monthly", name: "Monthly", price: "$2.49", period: "month" },
];

let bought: Entitlement | null = null;

/** A store that charges nothing, and remembers its last sale until the app is reloaded. */
export const localBilling: Billing = {
	getPlans: async () => plans,
	async purchase(planId) {
		const plan = plans.find(({ id }) => id === planId);
		if (!plan) throw new Error("That plan is no longer on sale.");
		const outcome = await askAtTill(plan);
		if (outcome === "Cancel") return null;
		if (outcome === "Decline the card")
			throw new Error("Your card was declined. You were not charged.");

		const receipt = issueReceipt({
			purchaseId: Math.random().toString(36).slice(2),
			renewsAt: new Date(`${addToDay(today(), 1, plan.period)}T12:00`),
		});
		bought = { receipt };
		return bought;
	},
	restore: async () => bought,
	getEntitlement: async () => bought,
};
