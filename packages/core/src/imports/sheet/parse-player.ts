import { createParticipant, type NamedParticipant } from "./participants";
import { parseRank } from "./verdicts";

/** Text around a name that says how its player did. */
interface ResultMark {
	/** Its `rest` group is the text without the mark. */
	pattern: RegExp;
	/** For a mark that a lone name can have by chance, as "1st Legion" does. */
	isListOnly?: boolean;
	/** Without it, the `rank` group is the result. */
	isWinner?: boolean;
}

export const WINNER_MARK = /(?<=.)(\*|🏆|👑|\((w|won|winner)\))$/iu;

const RESULT_MARKS: ResultMark[] = [
	{ pattern: /^\*+(?<rest>[^*]+)\*+$/, isWinner: true },
	{
		pattern: new RegExp(`^(?<rest>.+)${WINNER_MARK.source}`, "iu"),
		isWinner: true,
	},
	{ pattern: /^[🏆👑](?<rest>.+)$/u, isWinner: true },
	{
		pattern: /^(?<rest>.+)\((l|lost|loser)\)$/i,
		isListOnly: true,
		isWinner: false,
	},
	{ pattern: /^(?<rank>\d\d?(?=[.)])|[🥇🥈🥉])[.)]?\s*(?<rest>\p{L}.*)$/u },
	{
		pattern:
			/^(?<rank>\d\d?(st|nd|rd|th)|#\d\d?)( place)?[\s:.)-]+(?<rest>\p{L}.*)$/iu,
		isListOnly: true,
	},
	{ pattern: /^(?<rest>.+)\((?<rank>\d\d?(st|nd|rd|th))( place)?\)$/i },
	{
		pattern: /^(?<rest>.+?)[\s:–-]+(?<rank>\d\d?(st|nd|rd|th))( place)?$/i,
		isListOnly: true,
	},
	{ pattern: /^(?<rest>.+)(?<rank>[🥇🥈🥉])$/u },
];

const PLAIN_NAME = /^[\p{L} ]+$/u;
const NAME_ROLE_AND_SCORE = /^(.+?\s*\(\p{L}[^()]*),\s*([-−]?\d[\d.]*)\)$/u;
const NAME_AND_SCORE =
	/^(.*?\p{L}.*?)(\s*[:=(]\s*|\s+-\s+|\s+)([-−]?\d[\d.,+-]*)\s*(?:pts|points)?\)?$/u;

function parseNameAndScore(text: string, isInList: boolean): NamedParticipant {
	if (/^\d+$/.test(text)) return { who: "guest", name: `Player ${text}` };
	// The role stays in the name, because only the whole log shows which of the two is the person.
	const [, nameAndRole, roleScore] = NAME_ROLE_AND_SCORE.exec(text) ?? [];
	if (roleScore)
		return { who: "guest", name: `${nameAndRole})`, score: roleScore };
	const [, name = "", mark = "", score] = NAME_AND_SCORE.exec(text) ?? [];
	// With only a space before it, the number of "Player 2" is part of the name.
	const isScore =
		mark.trim() || (isInList && !/^(player|guest|bot|team)$/i.test(name));
	return score && isScore
		? { ...createParticipant(name), score }
		: createParticipant(text);
}

/** "Ana", "Ana (42)", "Ana*", "1st Ana 42" or "Ana (Cats, 42)". */
export function parsePlayer(text: string, isInList: boolean): NamedParticipant {
	if (PLAIN_NAME.test(text)) return createParticipant(text);
	for (const { pattern, isListOnly, isWinner } of RESULT_MARKS) {
		if (isListOnly && !isInList) continue;
		const { rest, rank } = pattern.exec(text)?.groups ?? {};
		if (rest)
			return {
				...parsePlayer(rest.trim(), isInList),
				...(rank ? { rank: parseRank(rank) } : { isWinner }),
			};
	}
	return parseNameAndScore(text, isInList);
}
