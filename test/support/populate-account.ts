import sharp from "sharp";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { scanRoutes } from "@lidlift/core/scan/routes";
import { makeMember } from "./make-member";
import { catalogGame, logPlay, manualGame, queued, shelve } from "./records";
import { ask, ferryman, readyRulebook } from "./rulebooks";
import { importFile } from "./run-import";
import type { TestPerson } from "./test-server";

async function createPhoto() {
	const jpeg = await sharp({
		create: { width: 64, height: 64, channels: 3, background: "teal" },
	})
		.jpeg()
		.toBuffer();
	return new File([new Uint8Array(jpeg)], "scores.jpg", { type: "image/jpeg" });
}

/** Creates one record of each kind that an account can own. The server needs the local verifier and answering engine. */
export async function populateAccount(person: TestPerson) {
	await makeMember(person);
	const game = await catalogGame(person, "Azul");
	await shelve(person, game, { tags: ["tiles"] });
	await shelve(person, await manualGame(person, "Prototype"), {
		status: "wishlist",
	});
	await person.call(
		collectionRoutes.updatePersonal,
		{
			params: { id: game.id },
			body: { rating: 8, privateNote: `Note by ${person.displayName}` },
		},
		queued(),
	);
	await person.call(scanRoutes.linkBarcode, {
		params: { code: "4006381333931" },
		body: { gameId: game.id },
	});

	const play = await logPlay(person, game, {
		notes: "Très serré 🎲",
		participants: [
			{ profileId: person.id, isWinner: true, categoryScores: { Score: 71.5 } },
			{ guestName: "Jon", categoryScores: { Score: -4 } },
		],
	});
	await person.call(photoRoutes.setPlayPhoto, {
		params: { id: play.id },
		file: await createPhoto(),
	});
	await importFile(person, "Name,Rating\nPandemic,7\nUnlisted Game,5\n");

	const rulebook = await readyRulebook(person, ferryman, game.id);
	await ask(person, rulebook);
	return { game, rulebook };
}
