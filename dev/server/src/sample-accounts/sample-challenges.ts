import { getPeriodFrom } from "@lidlift/core/challenges/describe-challenge";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { addToDay, today } from "@lidlift/core/days";
import type { SignedInPerson } from "../sign-up";

const SAMPLE_CHALLENGES = [
	{ name: "10×10", kind: "games" },
	{ name: "A to Z", kind: "alphabet" },
] as const;

/** The challenges are seven months old, so that they show progress on any date. */
export async function seedSampleChallenges(
	person: SignedInPerson,
): Promise<void> {
	const period = getPeriodFrom(addToDay(today(), -7, "month"), "year");
	for (const challenge of SAMPLE_CHALLENGES)
		await person.call(collectionRoutes.createChallenge, {
			body: { ...challenge, ...period },
		});
}
