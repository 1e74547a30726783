import { readFile } from "node:fs/promises";
import { playRoutes } from "@lidlift/core/plays/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { catalogGame } from "../../support/records";
import type { TestPerson } from "../../support/test-server";

/**
 * A device's storage as version 1.0 wrote it: a cached game and play, seven waiting edits and a refused photo.
 * The fixture is frozen. If a test of it fails, teach the app to read it; don't write it anew.
 */
export async function storageInFormat1(person: TestPerson) {
	const { id: gameId } = await catalogGame(person, "Azul");
	const participants = [{ guestName: "Jon", categoryScores: { Score: 61 } }];
	await person.call(shelfRoutes.addToShelf, { body: { gameId } });
	const play = await person.call(playRoutes.createPlay, {
		body: { gameId, playedOn: "2026-03-14", participants },
	});

	const fixture = await readFile(
		new URL("../fixtures/format-1.txt", import.meta.url),
		"utf8",
	);
	const lines = fixture
		.replaceAll("PROFILE_ID", person.id)
		.replaceAll("AZUL_ID", gameId)
		.replaceAll("OLD_PLAY_ID", play.id)
		.matchAll(/^(\S+) (.+)$/gm);
	return Object.fromEntries([...lines].map(([, key, text]) => [key!, text!]));
}
