export const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

export const limits = {
	jsonBytes: MEGABYTE,
	importBytes: 100 * MEGABYTE,
	importRows: 1_000_000,
	archiveBytes: 2 * GIGABYTE,
	rulebookBytes: 100 * MEGABYTE,
	photoBytes: 15 * MEGABYTE,
	photoPixels: 50_000_000,
	nameLength: 300,
	tagLength: 40,
	privateNoteLength: 5_000,
	playNotesLength: 20_000,
	tagsPerGame: 50,
	playersPerPlay: 100,
	categoriesPerPlay: 100,
	expansionsPerPlay: 100,
	gamesPerEdit: 10_000,
	playerCount: 9_999,
	minutes: 100_000,
	score: 1_000_000_000,
	householdSize: 5,
} as const;

export const tiers = {
	free: {
		questionsPerMonth: 5,
		rulebookPages: 60,
		storageBytes: 500 * MEGABYTE,
	},
	member: {
		questionsPerMonth: 200,
		rulebookPages: 600,
		storageBytes: 5 * GIGABYTE,
	},
} as const;
