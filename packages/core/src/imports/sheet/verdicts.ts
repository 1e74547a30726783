import { parseDecimal } from "../../csv/number-cells";
import { stripNumberMark } from "../../csv/score-cells";
import { parseFlag } from "../../csv/word-cells";
import { memoizeByText } from "../../memoize-by-text";
import { nameKey } from "../../names";

/** What a winner's cell says when it holds no name. */
export type Verdict =
	"won" | "lost" | "tie" | "allWon" | "allLost" | "unfinished";

const WON =
	"wins?|won|winner|victory|success|sieg|gewonnen|gagne|victoire|victoria|ganado|vittoria|vitoria|winst|vinst|wygrana|победа|勝ち?|勝利|胜利?|승리?";
const LOST =
	"loss|loses?|lost|loser|defeat|fail|failed|failure|niederlage|verloren|perdu|defaite|derrota|perdido|sconfitta|verlies|forlust|przegrana|поражение|負け?|敗北?|负|失败|패배?";
const EVERYONE =
	"(we)?all|everyone|everybody|us|we|both|coop|cooperative|(the)?(team|players|group|humans)|alle|wir|tous|todos";
const THE_GAME =
	"nobody|noone|none|nowinner|(the)?(game|board)|niemand|keiner|(das)?spiel|personne|nadie";

const VERDICT_WORDS: [Verdict, string][] = [
	["won", `w|i?(${WON})`],
	["lost", `l|i?(${LOST})`],
	[
		"tie",
		"tie|tied|draw|drawn|shared(win|victory)?|unentschieden|egalite|empate|pareggio|gelijk(spel)?",
	],
	["allWon", `(${EVERYONE})(${WON})?|(${WON})(coop|together)`],
	[
		"allLost",
		`(${THE_GAME})(${WON})?|(${EVERYONE})(${LOST})|(${LOST})(coop|together)`,
	],
	[
		"unfinished",
		"dnf|unfinished|(didnot|didnt|not|never)finish(ed)?|incomplete|abandoned|aborted|cancell?ed|abgebrochen|abandonne",
	],
];
const VERDICTS = VERDICT_WORDS.map(([verdict, words]) => ({
	verdict,
	pattern: new RegExp(`^(${words})$`),
}));

const RANK =
	/^(?:[=#]|t-?)?(\d{1,3})(?:[.,][05]0*)?\s*(?:st|nd|rd|th|er?|[.°º=t*])?(?:\s*\(?tied?\)?)?$/i;
const ORDINALS = [
	"first",
	"second",
	"third",
	"fourth",
	"fifth",
	"sixth",
	"seventh",
	"eighth",
];
const MEDALS = ["🥇", "🥈", "🥉"];

/** "2", "2.0", "2nd", "=2", "2f", "second" or a medal. A tie written as 1.5 is rank 1. */
export function parseRank(cell: string): number | null {
	const text = String(parseDecimal(cell) ?? cell.trim().toLowerCase());
	const digits = RANK.exec(stripNumberMark(text))?.[1];
	if (digits) return Number(digits);
	return Math.max(ORDINALS.indexOf(text), MEDALS.indexOf(text)) + 1 || null;
}

export const parseVerdict = memoizeByText((cell): Verdict | null => {
	const word = nameKey(cell.replace(/(?<=.)\(.*/, ""));
	const match = VERDICTS.find(({ pattern }) => pattern.test(word));
	if (match) return match.verdict;
	if (parseDecimal(cell) === 0.5) return "tie";
	// In a column of ranks, only the first won.
	const rank = parseRank(cell);
	if (rank !== null) return rank === 1 ? "won" : "lost";
	const flag = parseFlag(cell);
	return flag === null ? null : flag ? "won" : "lost";
});

export const TIE_LETTER = /^[td]$/i;

/** Words that only a person's own column uses: "Played", "Last", and "T" or "D" for a tie. Undefined for other text. */
export function parseResultWord(
	cell: string,
): { isWinner?: boolean } | undefined {
	if (/^p(layed)?$/i.test(cell)) return {};
	if (/^last$/i.test(cell)) return { isWinner: false };
	return TIE_LETTER.test(cell) ? { isWinner: true } : undefined;
}
