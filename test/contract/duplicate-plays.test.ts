import { expect, test } from "vitest";
import { playRoutes } from "@lidlift/core/plays/routes";
import { createPeople } from "../support/create-people";
import { befriend, catalogGame, logPlay, playsOf } from "../support/records";
import { describeBothServers } from "./support/both-servers";

function removeDuplicate(person, { id }, keptPlay) {
	return person.call(playRoutes.removeDuplicatePlay, {
		params: { id },
		body: { keptPlayId: keptPlay.id },
	});
}

describeBothServers((server) => {
	async function logDuplicates() {
		const [ana, ben] = await createPeople(server, 2);
		await befriend(ana, ben);
		const azul = await catalogGame(ana, "Azul");
		const participants = [{ profileId: ana.id }, { profileId: ben.id }];
		const anasPlay = await logPlay(ana, azul, { participants });
		const bensPlay = await logPlay(ben, azul, { participants });
		return { ana, ben, anasPlay, bensPlay };
	}

	test("deletes the caller's own copy for everyone", async () => {
		const { ana, ben, anasPlay, bensPlay } = await logDuplicates();
		await removeDuplicate(ana, anasPlay, bensPlay);
		for (const person of [ana, ben])
			expect(await playsOf(person)).toMatchObject([{ id: bensPlay.id }]);
	});

	test("removes a friend's copy from the caller's history only", async () => {
		const { ana, ben, anasPlay, bensPlay } = await logDuplicates();
		await removeDuplicate(ana, bensPlay, anasPlay);
		expect(await playsOf(ana)).toMatchObject([{ id: anasPlay.id }]);
		expect(await playsOf(ben)).toHaveLength(2);
	});

	test("keeps one copy when both loggers concurrently keep the other's", async () => {
		const { ana, ben, anasPlay, bensPlay } = await logDuplicates();
		const results = await Promise.allSettled([
			removeDuplicate(ana, anasPlay, bensPlay),
			removeDuplicate(ben, bensPlay, anasPlay),
		]);
		expect(results.filter(({ status }) => status === "rejected")).toMatchObject(
			[{ reason: { status: 409, code: "last_copy" } }],
		);
		expect(await playsOf(ana)).toHaveLength(1);
	});

	test("returns 409 when the caller has left the kept copy on another device", async () => {
		const { ana, anasPlay, bensPlay } = await logDuplicates();
		await removeDuplicate(ana, bensPlay, anasPlay);
		await expect(
			removeDuplicate(ana, anasPlay, bensPlay),
		).rejects.toMatchObject({ status: 409 });
	});

	test("returns 409 when a play is named as its own duplicate", async () => {
		const { ana, anasPlay } = await logDuplicates();
		await expect(
			removeDuplicate(ana, anasPlay, anasPlay),
		).rejects.toMatchObject({ status: 409 });
	});
});
