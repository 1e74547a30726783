import { expect, test } from "vitest";
import { playRoutes } from "@lidlift/core/plays/routes";
import { describeBothServers, findGame } from "./support/both-servers";
import { queued } from "./support/queued";

describeBothServers((server) => {
	async function createDuel(first = {}, second = {}) {
		const ana = await server.newPerson("Ana");
		const play = await ana.call(playRoutes.createPlay, {
			body: {
				gameId: (await findGame(ana, "Wingspan")).id,
				playedOn: "2026-03-14",
				participants: [
					{
						guestName: "Kim",
						categoryScores: { Birds: 30, Eggs: 20 },
						...first,
					},
					{ guestName: "Jon", categoryScores: { Birds: 40 }, ...second },
				],
			},
		});
		const [kimId, jonId] = play.participants.map(({ id }) => id);
		async function updatePlay(body, timestamp) {
			await ana.call(
				playRoutes.updatePlay,
				{ params: play, body },
				queued(timestamp),
			);
			const { plays } = await ana.call(playRoutes.listPlays, { query: {} });
			return plays[0];
		}
		return { play, kimId, jonId, updatePlay };
	}
	const getWinners = ({ participants }) =>
		participants.flatMap(({ guestName, isWinner }) =>
			isWinner ? guestName : [],
		);
	const createScoreEdit = (id, scoreChanges) => ({
		participants: [{ id, scoreChanges }],
	});

	test("isWinner is stored as sent", async () => {
		const { play } = await createDuel({}, { isWinner: true });
		expect(getWinners(play)).toEqual(["Jon"]);
	});

	test("rank 1 wins when isWinner is omitted", async () => {
		const { play } = await createDuel({ rank: 2 }, { rank: 1 });
		expect(getWinners(play)).toEqual(["Jon"]);
	});

	test("editing notes keeps teammates' differing results", async () => {
		const { updatePlay } = await createDuel(
			{ team: "Red" },
			{ team: "Red", isWinner: true },
		);
		expect(getWinners(await updatePlay({ notes: "Close" }, 1))).toEqual([
			"Jon",
		]);
	});

	test("scoreChanges merge by category", async () => {
		const { kimId, updatePlay } = await createDuel();
		await updatePlay(createScoreEdit(kimId, { Birds: 31 }), 2);
		const play = await updatePlay(
			createScoreEdit(kimId, { Birds: null, Eggs: 21 }),
			1,
		);
		expect(play.participants[0].categoryScores).toEqual({
			Birds: 31,
			Eggs: 21,
		});
	});

	test("the winner follows each merged score", async () => {
		const { kimId, jonId, updatePlay } = await createDuel();
		expect(
			getWinners(await updatePlay(createScoreEdit(jonId, { Birds: 60 }), 2)),
		).toEqual(["Jon"]);
		expect(
			getWinners(await updatePlay(createScoreEdit(kimId, { Birds: 50 }), 1)),
		).toEqual(["Kim"]);
	});

	test("the later of two results applies", async () => {
		const { jonId, updatePlay } = await createDuel();
		await updatePlay({ result: { source: "manual", winnerIds: [jonId] } }, 2);
		expect(
			getWinners(await updatePlay({ result: { source: "nobody" } }, 1)),
		).toEqual(["Jon"]);
	});
});
