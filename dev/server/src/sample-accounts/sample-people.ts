import type { Identity } from "../sign-up";

export interface SamplePerson extends Identity {
	/** How many in a hundred of the best-known games they own. */
	ownsPercent: number;
	/** How many days in a hundred they host a game night. */
	hostsPercent: number;
	/** Handles. Two who name each other are friends; otherwise a request waits. */
	befriends: string[];
	guests: string[];
	places: string[];
}

export const samplePeople: SamplePerson[] = [
	{
		email: "sam@example.com",
		handle: "sam",
		displayName: "Sam",
		ownsPercent: 38,
		hostsPercent: 24,
		befriends: ["maya", "priya"],
		guests: ["Jon", "Elif", "Noah", "Grandma Ruth", "Tomás"],
		places: ["Home", "The Meeple Café", "Jon's place"],
	},
	{
		email: "maya@example.com",
		handle: "maya",
		displayName: "Maya",
		ownsPercent: 26,
		hostsPercent: 12,
		befriends: ["sam", "priya"],
		guests: ["Daniel", "Jon", "Chloé", "Wei"],
		places: ["Maya's flat", "The Meeple Café"],
	},
	{
		email: "priya@example.com",
		handle: "priya",
		displayName: "Priya",
		ownsPercent: 12,
		hostsPercent: 5,
		befriends: ["sam", "maya"],
		guests: ["Arjun", "Lena", "Kofi"],
		places: ["Priya's place", "Library game club"],
	},
	{
		email: "leo@example.com",
		handle: "leo",
		displayName: "Leo",
		ownsPercent: 6,
		hostsPercent: 3,
		befriends: ["sam"],
		guests: ["Mia", "Oskar", "Dad"],
		places: ["Home"],
	},
];
