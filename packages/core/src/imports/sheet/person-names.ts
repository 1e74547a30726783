import { memoizeByText } from "../../memoize-by-text";
import { foldName } from "../../names";

const NAME_PATTERN = /^\p{L}[\p{L}\p{M}.'’-]*( \p{L}[\p{L}\p{M}.'’-]*){0,2}$/u;

/** Words of statistics, score categories, results and sides. Each also matches its plural. */
const COMMON_WORDS = new Set(
	`id no nr num number index count total sum average avg mean median diff difference delta margin spread gap percent pct
	ratio rate rating elo rank weight streak cumulative running year month week weekday day date hour minute time duration
	length start end age play played player game match session season round turn generation hand move level difficulty
	price cost stake pot buy size seed order seat table sheet score point pt vp bonus penalty handicap high low best worst unnamed
	card coin money gold tile token goal objective bird egg tucked food nectar route ticket city cities settlement road army
	military science wonder building award milestone
	coop solo online new first last expansion teach taught finished complete completed fun
	win winner won loss losses lost loser tie tiebreak tiebreaker draw result beat called postponed skipped practice quit stopped off out early close
	the of by in on at is has not too we nobody other someone unclear forgot unsure
	team side good evil liberal fascist spy spies resistance villager village werewolf werewolves mafia town traitor
	forfeit conceded resigned interrupted paused ongoing pending void stalemate timeout demo tutorial learning test
	sick vacation bedtime outage alarm dead died
	monster zombie virus disease cylon alien villain overlord invader dealer
	rebel empire allies axis heroes`.split(/\s+/),
);

function isCommonWord(word: string): boolean {
	return COMMON_WORDS.has(word) || COMMON_WORDS.has(word.replace(/s$/, ""));
}

/** "gameRefId" and "game_ref_id" become "game Ref Id" and "game ref id". */
export function separateWords(text: string): string {
	return text.replace(/(?<=\p{Ll}{2})(?=\p{Lu})|_+/gu, " ").trim();
}

/** One to three words of letters, none of which is a common word of play logs. */
export const isLikelyPersonName = memoizeByText((text): boolean => {
	const words = separateWords(text);
	return (
		NAME_PATTERN.test(words) && !foldName(words).split(" ").some(isCommonWord)
	);
});
