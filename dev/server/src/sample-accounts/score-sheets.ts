import type { PlayRule } from "@lidlift/core/plays/schemas";
import { PLAIN_SCORE } from "@lidlift/core/plays/scores";

export interface ScoreSheet {
	/** As the starter catalog spells it. */
	game: string;
	expansion?: string;
	rule?: PlayRule;
	/** The usual range of points in each category. */
	points?: Record<string, [number, number]>;
	/** Short enough to be played again at once. */
	inRounds?: boolean;
	/** At least as many as the largest sample play has players. */
	roles?: string[];
}

/** The games that the sample people play, most played first. */
export const scoreSheets: ScoreSheet[] = [
	{
		game: "Wingspan",
		expansion: "Wingspan: European Expansion",
		points: {
			Birds: [26, 50],
			"Bonus cards": [3, 15],
			"Round goals": [8, 22],
			Eggs: [8, 24],
			"Cached food": [0, 7],
			"Tucked cards": [0, 12],
		},
	},
	{ game: "Azul", points: { [PLAIN_SCORE]: [38, 96] } },
	{ game: "The Crew: Mission Deep Sea", rule: "cooperative", inRounds: true },
	{
		game: "Cascadia",
		points: { Wildlife: [48, 68], Habitats: [22, 38], "Nature tokens": [0, 4] },
	},
	{
		game: "Root",
		points: { [PLAIN_SCORE]: [16, 30] },
		roles: ["Marquise", "Eyrie", "Alliance", "Vagabond"],
	},
	{ game: "Splendor", points: { [PLAIN_SCORE]: [9, 17] } },
	{ game: "Heat: Pedal to the Metal", rule: "noPoints" },
	{
		game: "7 Wonders",
		roles: ["Alexandria", "Babylon", "Ephesus", "Giza", "Olympia", "Rhodes"],
		expansion: "7 Wonders: Leaders",
		points: {
			Military: [-6, 18],
			Treasury: [0, 7],
			Wonder: [3, 10],
			Civilian: [4, 24],
			Guilds: [0, 12],
			Science: [0, 31],
		},
	},
	{ game: "Pandemic", rule: "cooperative" },
	{
		game: "Ticket to Ride: Europe",
		points: { Routes: [45, 88], Tickets: [-8, 54], Stations: [0, 12] },
	},
	{
		game: "6 nimmt!",
		rule: "lowest",
		points: { [PLAIN_SCORE]: [0, 38] },
		inRounds: true,
	},
	{
		game: "Terraforming Mars",
		roles: ["Ecoline", "Helion", "Inventrix", "Tharsis Republic", "Thorgate"],
		expansion: "Terraforming Mars: Prelude",
		points: {
			Rating: [28, 48],
			Awards: [0, 12],
			Milestones: [0, 10],
			Board: [6, 28],
			Cards: [4, 30],
		},
	},
	{ game: "Carcassonne", points: { [PLAIN_SCORE]: [52, 128] } },
	{
		game: "Everdell",
		points: {
			Cards: [22, 40],
			Tokens: [2, 14],
			Prosperity: [0, 16],
			Events: [0, 12],
		},
	},
	{ game: "Spirit Island", rule: "cooperative" },
	{ game: "Sushi Go!", points: { [PLAIN_SCORE]: [24, 58] }, inRounds: true },
	{ game: "Kingdomino", points: { [PLAIN_SCORE]: [28, 74] } },
	{ game: "King of Tokyo", rule: "noPoints" },
	{ game: "Dominion", points: { [PLAIN_SCORE]: [18, 48] } },
	{ game: "Scythe", points: { [PLAIN_SCORE]: [34, 92] } },
	{ game: "Ark Nova", points: { [PLAIN_SCORE]: [68, 132] } },
];
