import { nameKey } from "../../names";
import type { Field } from "../mapping-schemas";

const GAME =
	"(board)?games?|(brett)?spiele?|jeux?|juegos?|gioco|giochi|jogos?|spel|spil|gra|hra|peli|игра|ゲーム|游戏|遊戲|게임";
const NAME =
	"names?|titles?|titel|titre|nom|nombre|nome|naam|namn|navn|nimi|titulo|titolo|nazwa|nazev|tytul|bezeichnung|название|タイトル|名前|名称|名稱|名|이름";
const PLAYER =
	"players?|(mit)?spieler|joueurs?|jugador(es)?|giocator[ei]|jogador(es)?|spelers?|spelare|gracz[ey]?|игроки|(プレイ)?人数|participants?|teilnehmer|people";
const COUNT =
	"(number|num|no|nb|nr|n|nombre|numero)(of|de|di)?|count|range|(an)?zahl|aantal|liczba";
const MIN = "min|minimum|minimo|minimal|fewest|von";
const MAX = "max|maximum|maximo|maximal|most|bis";
const TIME =
	"(play|playing|game|avg|average)?(time|length|duration)|minutes|mins|(spiel)?(dauer|zeit)|duree|temps(dejeu)?|duracion|tiempo|durata|duracao|tempo|(speel)?(duur|tijd)|speltid|czas(gry)?|время|(プレイ)?時間";
const SCORE =
	"(final|total)?(scores?|points?)|pts|vps?|total|punkte|punt(os|i|en|eggio|uacion)|pontos";
const RATING =
	"rating|bewertung|wertung|valoracion|calificacion|voto|avaliacao|cijfer|ocena|betyg|оценка|評価";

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
	["players", `(${COUNT}|of)?(${PLAYER})(${COUNT})?`],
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
	["tags", "tags?|labels?|categor(y|ies|ie|ia|ias)|kategorien?|genres?|genero"],
	[
		"note",
		"(my|private|personal|user|wishlist|play)?(notes?|comments?)|remarks?|notiz(en)?|kommentare?|(be|an)merkung(en)?|commentaires?|remarques?|notas?|comentarios?|opmerking(en)?|uwagi",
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
		"(status|on)?(wishlist(ed)?|wanttobuy|preordered)|wanted|wunschliste|verlanglijst",
	],
	["expansion", "itemtype|subtype|(is)?expansion|erweiterung|extension"],
	[
		"added",
		"(date)?(added|acquired|purchased|bought)(on|at|date)?|(acquisition|purchase)date|kaufdatum|datedachat",
	],
	[
		"date",
		"(play|game|session)date|dateplayed|dateofplay|played(on|at|date)|gespieltam",
		"date|datum|fecha|data|дата|日付",
		"day|when|played|timestamp",
	],
	[
		"player",
		`(${PLAYER})(\\d*|[a-h]|one|two|three|four|five|six)(${NAME})?\\d*|who(played)?|losers?|runnerup|(2nd|3rd|[4-9]th|second|third|fourth|fifth)(place)?`,
		`${NAME}|person`,
	],
	["opponent", "opponents?\\d*|(played)?(against|with)|vs|gegner|adversaires?"],
	["myScore", `(my|meine|mon|mis?)(${SCORE})`],
	["winnerScore", `(winning|winners?|high|top)(${SCORE})`],
	["score", `(${PLAYER}|p|their|opponents?)?\\d*(${SCORE})(${PLAYER}|p)?\\d*`],
	[
		"winner",
		`(is)?winners?\\d*|(${PLAYER})\\d+(win|won|winner)|who?won|won(by)?|win|winloss|wl|result|outcome|(1st|first)(place)?|gewinner|sieger|gewonnen|gagnants?|vainqueurs?|ganador(es)?|vincitore|vencedor|winnaar|zwyciezca`,
	],
	[
		"rank",
		"rank|position|place|placement|placing|finish|platz(ierung)?|rang|classement|puesto",
	],
	["team", "(team|equipe|equipo|squadra)\\d*"],
	[
		"place",
		"location|place|where|venue|ort|lieu|lugar|luogo|local|locatie|plaats|miejsce",
	],
	[
		"playId",
		"(play|session|match|partie)(id|no|nr|number)?|game(no|nr|number)",
		"gameid",
	],
	["quantity", "quantity|qty"],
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

const GAME_HEADING = new RegExp(`^(${GAME})`);

export function startsWithGame(heading: string): boolean {
	return GAME_HEADING.test(nameKey(heading));
}

// "Owned", "Expansion" and "Won" are as often a row's values as its headings.
const ALSO_VALUES: ReadonlySet<Field> = new Set([
	"owned",
	"wishlist",
	"expansion",
	"favorite",
	"winner",
	"team",
]);

export function holdsValues(cells: string[]): boolean {
	return cells.some((cell) => /^\s*(\d[\d\s.,/:+–-]*$|https?:)/.test(cell));
}

export function rateHeader(cells: string[]): number {
	const fields = cells
		.slice(0, 200)
		.flatMap((cell) => meaningsOf(cell)[0]?.field ?? []);
	const count = new Set(fields.filter((field) => !ALSO_VALUES.has(field))).size;
	if (count < 2 && holdsValues(cells) && !meaningsOf(cells[0] ?? "").length)
		return 0;
	return count + (fields.includes("name") ? 1 : 0);
}
