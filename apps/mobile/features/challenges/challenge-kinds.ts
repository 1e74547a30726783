import type { ChallengeKind } from "@lidlift/core/challenges/collection";
import type { TargetField } from "@lidlift/forms/challenge/challenge-values";
import type { IconName } from "@lidlift/ui/icon";

interface KindDetails {
	label: string;
	hint: string;
	icon: IconName;
	targetFields: { field: TargetField; label: string }[];
	/** What one point of progress is, in the plural. */
	unit: string;
	/** Says which games count while none are chosen. */
	automaticHint: string;
}

export const KIND_DETAILS: Record<ChallengeKind, KindDetails> = {
	games: {
		label: "Games × plays",
		hint: "A 10×10, or any other size",
		icon: "grid",
		targetFields: [
			{ field: "gameCount", label: "Games" },
			{ field: "playCount", label: "Plays of each" },
		],
		unit: "plays",
		automaticHint:
			"Your most played games fill the rows that you don't choose.",
	},
	plays: {
		label: "A number of plays",
		hint: "Every play counts",
		icon: "dice-multiple-outline",
		targetFields: [{ field: "playCount", label: "Plays" }],
		unit: "plays",
		automaticHint: "Every game counts, unless you choose some.",
	},
	newGames: {
		label: "New games",
		hint: "Games that you have never logged",
		icon: "package-variant",
		targetFields: [{ field: "gameCount", label: "New games" }],
		unit: "new games",
		automaticHint: "Any new game counts, unless you choose some.",
	},
	alphabet: {
		label: "The alphabet",
		hint: "A game for each letter from A to Z",
		icon: "alphabetical-variant",
		targetFields: [],
		unit: "letters",
		automaticHint: "Every game counts, unless you choose some.",
	},
	hIndex: {
		label: "An H-index",
		hint: "That many games, that many times each. Earlier plays count",
		icon: "stairs",
		targetFields: [{ field: "gameCount", label: "H-index" }],
		unit: "plays",
		automaticHint: "Every game counts, unless you choose some.",
	},
	costPerPlay: {
		label: "A cost per play",
		hint: "Get your money's worth. Earlier plays count",
		icon: "cash",
		targetFields: [{ field: "costPerPlay", label: "Cost per play" }],
		unit: "plays",
		automaticHint:
			"Every game of yours with a price counts, unless you choose some.",
	},
};
