import { nameKey } from "../../names";
import type { Field } from "../mapping-schemas";

const GAME =
	"(board)?games?|(brett)?spiele?|jeux?|juegos?|gioco|giochi|jogos?|spel|spil|gra|hra|peli|oyun|jatek|игра|ゲーム|游戏|遊戲|게임";
const NAME =
	"names?|titles?|titel|titre|nom|nombre|nome|naam|namn|navn|nimi|titulo|titolo|nazwa|nazev|tytul|bezeichnung|название|タイトル|名前|名称|名稱|名|이름";
const PLAYER =
	"players?|(mit)?spieler|joueurs?|jugador(es)?|giocator[ei]|jogador(es)?|spelers?|spelare|oyuncu(lar)?|gracz[ey]?|игрок(и|ов)?|hraci?|pelaajat?|spillere?|jatekos(ok)?|(プレイ)?人数|プレイヤー|玩家|플레이어|participants?|teilnehmer|people";
const COUNT =
	"(number|num|no|nb|nr|n|nombre|numero)(of|de|di)?|count|range|(an)?zahl|aantal|liczba";
const MIN = "min|minimum|minimo|minimal|fewest|von|мин";
const MAX = "max|maximum|maximo|maximal|most|bis|макс";
const TIME =
	"(play|playing|game|avg|average)?(time|length|duration)|minutes|mins|howlong[a-z]*|(spiel)?(dauer|zeit)|duree|temps(dejeu)?|duracion|tiempo|durata|duracao|tempo|(speel)?(duur|tijd)|speltid|czas(gry)?|время(партии|игры)?|(プレイ)?時間";
const SCORE =
	"(final|total|end)?(scores?|(victory)?points?|pts|vps?)|total|poang|puan|(gesamt|sieg)?punkte|punt(os|i|en|eggio|uacion)(total(es|i|e)?)?|pontos|pontuacao|placar|punkty|wynik|pisteet|poeng|pont(szam)?|очки|счет|得点|点数|スコア|得分|分数|점수|승점";
const RATING =
	"rating|bewertung|wertung|valoracion|calificacion|voto|avaliacao|cijfer|ocena|betyg|оценка|評価";

const RANK =
	"(final|finish|finishing)?(ranks?|rankings?|positions?|pos|places?|placements?|placings?|standings?)|finish|platz(ierung)?|rang|classement|puesto|posicion|posicao|colocacao|posizione|plaats|placering|plassering|miejsce|poradi|sija|helyezes|место|順位|名次|排名|순위|rank(per|por|in)(game|partida)";
const ROLE =
	"(roles?|characters?|factions?|corp|corporations?|leaders?|hero(es)?|spirits?|wonders?|commanders?|decks?|civ|civili[sz]ations?|investigators?|rolle|fraktion|personnage|personaje)((short|full)?name|played)?";
const WINNING = "win|winning|winners?";
const LOSING = "lose|loss|losing|losers?";
const LATER_ORDINAL =
	"2nd|3rd|[4-9]th|second|third|fourth|fifth|sixth|seventh|eighth";
const SLOT_WORD = "[a-h]|one|two|three|four|five|six";
const SLOT = `(${PLAYER}|p|team|seat)?[ab]?\\d+|(${PLAYER}|team)(${SLOT_WORD})?|(1st|first|${LATER_ORDINAL})(place)?|runnerup|their|opp|opponents?`;

/** `pattern`, optionally with the player whom it belongs to: "Score 2", "P2 score", "2nd place score". */
function withSlot(pattern: string): string {
	return `(${SLOT})?(${pattern})(${SLOT}|[ab])?`;
}

/** For each field, the headings that name it, the surest first. */
const HEADINGS: [Field, ...string[]][] = [
	[
		"name",
		"originalname",
		`objectname|(${GAME})(${NAME})|(${NAME})(of|ofthe|du|del|do|des)?(${GAME})s?|gameplayed`,
		GAME,
		NAME,
		"primary(name)?|item(name)?|product(name)?|bggname",
	],
	[
		"subtitle",
		"(game)?subtitle|untertitel|soustitre|subtitulo|sottotitolo|ondertitel|undertitel|podtytul",
	],
	["bggId", "objectid|(bgg|boardgamegeek)(game|object)?id|idbgg|externalid"],
	[
		"year",
		"yearpublished|(published|release|publication|bgg)year|yearreleased|erscheinungsjahr|anneedesortie",
		"year|published|released?|jahr|annee|ano|anno|jaar|rok|год",
	],
	[
		"minPlayers",
		`(${MIN})(${COUNT})?(${PLAYER})(${COUNT})?|(${COUNT})?(${PLAYER})(${COUNT})?(${MIN})`,
		"min",
	],
	[
		"maxPlayers",
		`(${MAX})(${COUNT})?(${PLAYER})(${COUNT})?|(${COUNT})?(${PLAYER})(${COUNT})?(${MAX})`,
		"max",
	],
	["players", `(${COUNT}|of|total)?(${PLAYER})(${COUNT})?`],
	[
		"minutes",
		`(${TIME})((in|en)?min(s|utes|uten|utos)?)?`,
		`(${MAX})(${TIME})|(${TIME})(${MAX})`,
		`(${MIN})(${TIME})`,
	],
	["hours", `(${TIME})?(in)?(hours|hrs|stunden|heures|horas)|(${TIME})h`],
	[
		"difficulty",
		"(avg|average|bgg)weight|complexityaverage",
		"(game)?(difficulty|complexity|weight)(level|rating)?|schwierigkeit|komplexitat|difficulte|complexite|dificultad|complejidad|difficolta|peso",
	],
	["ownName", `(my|own)(${NAME})`, `(local|translated)(${NAME})`, "objectname"],
	[
		"cover",
		"(url)?thumb(nail)?(url)?",
		"(cover|image|picture|bild)(url|link|image)?",
	],
	[
		"designers",
		"(game)?designers?|designedby|authors?|autor(en|es|e|i)?|auteurs?",
	],
	[
		"minAge",
		`(${MIN})(age|alter)|mindestalter|age(${MIN})`,
		"bggrecagerange|(recommended)?ages?(range)?|alter|edad|eta|leeftijd",
	],
	["bestPlayers", `(bgg)?best(with|at|(${COUNT})?(${PLAYER})(${COUNT})?)`],
	[
		"recommendedPlayers",
		`(bgg)?(rec|recommended|suggested)(${COUNT})?(${PLAYER})(${COUNT})?`,
	],
	["stars", `(my)?(stars|sterne|etoiles|estrellas|(${RATING})(outof|0|1)?5)`],
	[
		"rating",
		`(my|personal|your|user|meine|ma|mi)(${RATING}|score)|manote`,
		RATING,
		"note|nota|score",
	],
	[
		"favorite",
		"(is)?(fav|fave|favou?rites?|favorit[oa]?|favori|favoriet|preferito)",
	],
	[
		"tags",
		"tags?|labels?|categor(y|ies|ie|ia|ias)|kategorien?|genres?|genero|категории|タグ",
	],
	[
		"note",
		"(my|private|personal|user|wishlist|play|game|any|additional|other)?(notes?|comments?)|remarks?|notiz(en)?|kommentare?|(be|an)merkung(en)?|commentaires?|remarques?|notas?|comentarios?|opmerking(en)?|uwagi",
	],
	[
		"status",
		"(collection|ownership|shelf)?status|ownership|list|statut|estado|stato",
	],
	[
		"owned",
		"(status|is|i)?(own|owned|have)(it)?|incollection|(im)?besitz|possede|tengo",
	],
	[
		"wishlist",
		"(status|on)?(wishlist(ed)?|wanttobuy)|wanted|wunschliste|verlanglijst",
	],
	["expansion", "itemtype|subtype|(is)?expansion|erweiterung|extension"],
	[
		"added",
		"(date)?(added|acquired|purchased|bought)(on|at|date)?|(acquisition|purchase)date|kaufdatum|datedachat",
	],
	[
		"date",
		"(play|game|session|match)date|dateplayed|dateof(play|game)|played(on|at|date)|gespieltam",
		"date(time)?|startdate|datum|dato|tarih|fecha|data|paiva|pvm|дата|日付|日期|날짜",
		"day|when|played|timestamp|enddate",
	],
	[
		"player",
		`(other|losing)?(${PLAYER})(\\d*|${SLOT_WORD})(${NAME})?\\d*|(p|seat|(${PLAYER}|p|team)[ab])\\d+(${NAME})?|(${NAME})\\d+|team\\w?(members?|${PLAYER})\\d*|who(played)?|attendees|others|losers?\\d*|losingteam|verlierer|perdants?|runnerup|gold|silver|bronze|last(place)?|(${LATER_ORDINAL})(place)?|(${RANK})\\d+|\\d+(${RANK})`,
		`${NAME}|person|user(name)?|playerid|(final)?(rankings?|standings|placements|placings)|finish(ing)?order`,
	],
	[
		"opponent",
		"opponents?\\d*|(played)?(against|with)|vs|gegner|adversaires?|partner|teammates?",
	],
	["myScore", `(my|meine|mon|mis?)(${SCORE})`],
	["myRole", `(my|meine?|mon|ma|mi)(${ROLE})`],
	["winnerScore", `(${WINNING}|high|top)(${SCORE})|(${SCORE})winner`],
	["loserScore", `(${LOSING})(${SCORE})|(${SCORE})loser`],
	["winnerRole", `(${WINNING})(${ROLE})`],
	["loserRole", `(${LOSING})(${ROLE})`],
	["score", withSlot(SCORE)],
	[
		"winner",
		`(is)?winners?\\d*(${NAME})?|winning(${PLAYER}|team|side)(${NAME})?|(${PLAYER}|p)\\d+(win|won|winner|result)|who?won|won(by)?|win|victor|victory|win(or)?(loss|lose)|wonlost|wl|results?|outcome|(1st|first)(place)?|gewinner|sieger|gewonnen|ergebnis|gagnants?|vainqueurs?|resultat|ganador(es)?|resultado|vincitore|vencedor|winnaar|vinnare|kazanan|zwyciezca|vinder|vinner|voittaja|vitez|gyoztes|победитель|勝者|胜者|赢家|승자`,
	],
	["rank", withSlot(RANK)],
	["role", withSlot(ROLE), withSlot("colou?r|farbe|couleur")],
	[
		"turnOrder",
		withSlot(
			"(turn|start|starting|seat|seating)(order|position)|startplatz|zugreihenfolge",
		),
		"seat",
	],
	["isNewPlayer", `(${SLOT})new|(is)?newplayer`],
	["team", `(team|equipe|equipo|squadra)(\\d*|${SLOT_WORD})`],
	["variant", "variante?|scenario|map|board", "version|(game)?mode"],
	["cooperative", "(is)?coop(erative)?"],
	[
		"place",
		"location|loc|place|where|venue|ort|lieu|lugar|ubicacion|luogo|local|locatie|plaats|miejsce",
	],
	[
		"playId",
		`(play|session|match|partie|partida)(id|no|nr|num|number)?|(${GAME})(no|nr|num|number)|playedgameid`,
		"gameid",
		"game|id|index|no|number|round",
	],
	["quantity", "quantity|qty"],
	[
		"price",
		"(price|amount)paid|purchaseprice|kaufpreis|prixdachat",
		"(price|cost|paid|preis|prix|precio|prezzo|preco|prijs|pris|cena)((in|en)?(eur|usd|gbp|cad|aud|chf|pln|sek))?[$€£]?",
	],
	["currency", "(pp|pricepaid)?currency|wahrung|devise|moneda|valuta"],
	[
		"edition",
		"version(nick)?name",
		"edition|version|printing|ausgabe|auflage|edicion|edizione",
	],
	[
		"language",
		"versionlanguages?",
		"languages?|sprache|langue|idioma|lingua|taal|jezyk",
	],
	[
		"acquiredFrom",
		"(acquired|bought|purchased)from|gekauftbei",
		"source|shop|store|seller|vendor|retailer",
	],
	[
		"storageLocation",
		"(inv|inventory|storage|shelf)(location|place)|storage|(stored|kept)(at|in)|lagerort|standort|emplacement|ubicacion",
		"location|room",
	],
	["condition", "condition(text)?|zustand"],
	["forTrade", "(status)?(for(trade|sale)|to(sell|trade))|zuverkaufen|avendre"],
	["preordered", "(status)?preorder(ed)?|vorbestellt"],
	["previouslyOwned", "(status)?prev(iously)?owned|sold|verkauft|vendu"],
	["priority", "(wish(list)?)?(priority|prioritat|priorite|prioridad)"],
	["unfinished", "incomplete|unfinished|abandoned"],
];

const PATTERNS = HEADINGS.flatMap(([field, ...patterns]) =>
	patterns.map((pattern, doubt) => ({
		field,
		doubt,
		pattern: new RegExp(`^(${pattern})$`),
	})),
);

const LONGEST_HEADING = 80;

export interface Meaning {
	field: Field;
	/** Of two columns that could hold a field, the one with less doubt does. */
	doubt: number;
}

/** What a heading could mean, whatever its case, spacing and accents, and with or without its brackets. */
export function meaningsOf(heading: string): Meaning[] {
	if (heading.length > LONGEST_HEADING) return [];
	const worded = heading.replace("#", "no");
	for (const text of [worded, worded.replace(/[([].*|\/\s*10$/, "")]) {
		const key = nameKey(text);
		const meanings = PATTERNS.filter(({ pattern }) => pattern.test(key));
		if (meanings.length > 0) return meanings;
	}
	return [];
}

export function canMean(heading: string, field: Field): boolean {
	return meaningsOf(heading).some((meaning) => meaning.field === field);
}

const SCORE_WORD = new RegExp(SCORE);

export function mentionsScore(heading: string): boolean {
	return SCORE_WORD.test(nameKey(heading));
}

const GAME_HEADING = new RegExp(`^(${GAME})`);

export function startsWithGame(heading: string): boolean {
	return GAME_HEADING.test(nameKey(heading));
}

// "Owned", "Expansion" and "Won" are as often a row's values as its headings.
const ALSO_VALUES: ReadonlySet<Field> = new Set([
	"owned",
	"forTrade",
	"preordered",
	"previouslyOwned",
	"wishlist",
	"expansion",
	"favorite",
	"winner",
	"team",
	"role",
	"variant",
	"cooperative",
]);

export function holdsValues(cells: string[]): boolean {
	return cells.some((cell) => /^\s*(\d[\d\s.,/:+–-]*$|https?:)/.test(cell));
}

export function rateHeader(cells: string[]): number {
	const fields = cells
		.slice(0, 200)
		.flatMap((cell) => meaningsOf(cell)[0]?.field ?? []);
	const count = new Set(fields.filter((field) => !ALSO_VALUES.has(field))).size;
	const [firstCell = ""] = cells;
	// "Total" before numbers starts a closing row.
	const startsWithHeading =
		meaningsOf(firstCell).length > 0 && !canMean(firstCell, "score");
	if (count < 2 && holdsValues(cells) && !startsWithHeading) return 0;
	return count + (fields.includes("name") ? 1 : 0);
}
