import { limits } from "@lidlift/core/limits";
import type { Context } from "../../../context";
import type { LegalText } from "./render-legal-page";

export function getTermsOfUse({ purchaseVerifier }: Context): LegalText {
	return {
		"Using Lidlift": [
			"You accept these terms by signing in, or by replying to a game night. You must be at least 13, or older where your country requires it. Whoever can read your email can sign in as you, so keep it safe.",
		],
		"Your content": [
			"What you enter and upload stays yours. You allow us to store it, and to show it to the people that you share it with. Upload only photos and rulebooks that you have the right to use.",
			"Game names, covers and catalog facts belong to their owners.",
		],
		"What is not allowed": [
			"We don't tolerate objectionable content or abusive behavior: nothing illegal, hateful or sexually explicit, and no harassment, impersonation or spam. Don't overload the service or try to reach other people's data.",
			"You can block and report a person from their profile, a request, a play or a game night. We read every report, and may remove content or close an account that breaks these terms.",
		],
		Membership: [
			`Your shelf, plays and friends are free, with no ads. A membership adds features for a household of up to ${limits.householdSize} people. Nothing is deleted when it ends.`,
			purchaseVerifier
				? "The store charges the price shown, and renews the membership for the same period until you cancel it there. The store also handles refunds. Deleting your account doesn't cancel a subscription."
				: "Memberships are not sold in the app. One that we grant ends on its date, and doesn't renew.",
		],
		"No guarantees": [
			"Lidlift is provided as it is, and may change or be unavailable. Rules answers and catalog facts can be wrong, so check the page that an answer cites. Export your records from time to time.",
			"As far as the law allows, we are not liable for indirect loss. Your rights as a consumer are not affected.",
		],
		Ending: [
			"You can delete your account in Settings at any time. When these terms change, the new ones appear on this page.",
		],
	};
}
