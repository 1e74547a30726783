import { collectionRoutes } from "@lidlift/core/collection-routes";
import { addToDay, today } from "@lidlift/core/days";
import type { ShelfAddition } from "@lidlift/core/shelf/shelf-records";
import type { SignedInPerson } from "../sign-up";
import type { Dice } from "./dice";

const STORAGE_LOCATIONS = ["Living room", "Hall, top shelf", "Attic"];
const SOURCES = ["Corner shop", "Essen", "Second hand"];

export async function seedSampleCopies(
	person: SignedInPerson,
	additions: ShelfAddition[],
	dice: Dice,
): Promise<void> {
	for (const [index, { gameId, status, addedAt }] of additions.entries()) {
		if (status === "wishlist")
			await person.call(collectionRoutes.updateWish, {
				params: { id: gameId },
				body: { priority: dice.between(1, 4) },
			});
		else if (index === 0 || dice.chance(50))
			await person.call(collectionRoutes.createCopy, {
				body: {
					gameId,
					status: dice.chance(25) ? "forTrade" : "owned",
					language: "English",
					price: dice.between(15, 70),
					currency: "EUR",
					acquiredOn: addedAt?.slice(0, 10),
					acquiredFrom: dice.favor(SOURCES),
					storageLocation: dice.favor(STORAGE_LOCATIONS),
				},
			});
	}

	const [lentGame] = additions;
	const [guest] = (await person.call(collectionRoutes.listGuests, {})).guests;
	if (lentGame && guest)
		await person.call(collectionRoutes.createLoan, {
			body: {
				gameId: lentGame.gameId,
				guestId: guest.id,
				borrowerName: guest.name,
				lentOn: addToDay(today(), -21, "day"),
				dueOn: addToDay(today(), 7, "day"),
			},
		});
}
