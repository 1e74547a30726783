export const AZUL_BGG_ID = 230_802;

/** A play of Azul that the exporting user won against Ben. */
export function createBgStatsPlay(overrides: object = {}) {
	return {
		uuid: "5B0E7C1A-0000-4000-8000-000000000001",
		bggId: 0,
		gameRefId: 1,
		locationRefId: 1,
		playDate: "2025-03-14 19:30:00",
		durationMin: 40,
		playerScores: [
			{ playerRefId: 1, score: "40+2", winner: true },
			{ playerRefId: 2, score: "30", winner: false },
		],
		...overrides,
	};
}

export function createBgStatsExport(overrides: object = {}) {
	return JSON.stringify({
		userInfo: { meRefId: 1 },
		players: [
			{ id: 1, name: "Ana" },
			{ id: 2, name: "Ben" },
		],
		locations: [{ id: 1, name: "Café Meeple" }],
		games: [
			{
				id: 1,
				name: "Azul",
				bggId: AZUL_BGG_ID,
				rating: 80,
				copies: [{ statusOwned: 1 }],
			},
		],
		plays: [createBgStatsPlay()],
		...overrides,
	});
}
