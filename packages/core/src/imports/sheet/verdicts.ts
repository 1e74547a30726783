import { parseFlag } from "../../csv/word-cells";
import { nameKey } from "../../names";

/** What a winner's cell says when it holds no name. */
export type Verdict = "won" | "lost" | "tie" | "allWon" | "allLost";

const VERDICTS: [Verdict, RegExp][] = [
	[
		"won",
		/^(w|win|won|winner|victory|sieg|gewonnen|gagne|victoire|victoria|ganado)$/,
	],
	[
		"lost",
		/^(l|loss|lose|lost|defeat|niederlage|verloren|perdu|defaite|derrota|perdido)$/,
	],
	["tie", /^(tie|tied|draw|unentschieden|egalite|empate|pareggio|gelijk)$/],
	[
		"allWon",
		/^(all|everyone|everybody|us|we|wewon|both|coop|(the)?(team|players|group)|alle|tous|todos)$/,
	],
	[
		"allLost",
		/^(nobody|noone|none|welost|(the)?(game|board)|niemand|keiner|personne|nadie)$/,
	],
];

export function parseVerdict(cell: string): Verdict | null {
	const word = nameKey(cell);
	const verdict = VERDICTS.find(([, pattern]) => pattern.test(word))?.[0];
	if (verdict) return verdict;
	// In a column of places, only the first won.
	if (/^\d+(st|nd|rd|th)?$/.test(cell))
		return parseInt(cell) === 1 ? "won" : "lost";
	const flag = parseFlag(cell);
	return flag === null ? null : flag ? "won" : "lost";
}
