import { addToDay, type Day } from "../days";
import { indexGames } from "../games/same-game";
import type { Game } from "../games/schemas";
import { appendItem } from "../index-rows";
import { compareText } from "../names";
import { applyFilters, type Filters } from "../shelf/filters";
import { applyExpansion, isPromo } from "../shelf/game-groups";
import { byName } from "../shelf/sorting";
import type { GameHistory, GameHistoryLookup } from "./game-history";
import type { OwnedGame } from "./schemas";
import { fillUnknownFacts } from "./shelf-copies";

export interface OwnerShelf {
	ownerId: string;
	items: readonly OwnedGame[];
}

/** One game, merged over every shelf that holds it. */
export interface PooledGame {
	game: Game;
	/** The ids of all merged copies. An expansion can refer to any of them. */
	gameIds: string[];
	ownerIds: string[];
}

/** In display order. */
const tonightSections = [
	"favorite",
	"longUnplayed",
	"neverPlayed",
	"recent",
] as const;
export type TonightSection = (typeof tonightSections)[number];

export interface TonightGame extends PooledGame, GameHistory {
	section: TonightSection;
	/** Set when the game fits only with this expansion. */
	requiredExpansion?: PooledGame;
}

interface TonightOptions {
	filters: Pick<Filters, "players" | "maxMinutes">;
	getHistory: GameHistoryLookup;
	viewerId: string;
	today: Day;
}

const LONG_UNPLAYED_MONTHS = 3;

export function omitAwayGames({ ownerId, items }: OwnerShelf): OwnerShelf {
	return { ownerId, items: items.filter(({ isAway }) => !isAway) };
}

/** The first shelf that holds a game supplies its id, so pass the viewer's shelf first. */
export function poolShelves(shelves: readonly OwnerShelf[]): PooledGame[] {
	const pool: PooledGame[] = [];
	const index = indexGames<PooledGame>();
	for (const { ownerId, items } of shelves) {
		for (const { game } of items) {
			const [match] = index.matches(game);
			if (match) {
				match.game = fillUnknownFacts(match.game, game);
				match.gameIds.push(game.id);
				if (!match.ownerIds.includes(ownerId)) match.ownerIds.push(ownerId);
			} else {
				const pooled = { game, gameIds: [game.id], ownerIds: [ownerId] };
				pool.push(pooled);
				index.add(pooled);
			}
		}
	}
	return pool.sort((a, b) => byName(a.game, b.game));
}

/** The ways to set up `base`, in order of preference: alone, then with an expansion that comes from the same shelf. */
function listSetups(
	base: PooledGame,
	expansions: readonly PooledGame[],
): Pick<TonightGame, "game" | "requiredExpansion">[] {
	const hasSameOwner = ({ ownerIds }: PooledGame) =>
		ownerIds.some((id) => base.ownerIds.includes(id));
	const expandedSetups = expansions
		.filter(({ game }) => !isPromo(game))
		.sort((a, b) => Number(hasSameOwner(b)) - Number(hasSameOwner(a)))
		.map((expansion) => ({
			game: applyExpansion(base.game, expansion.game),
			requiredExpansion: expansion,
		}));
	return [{ game: base.game }, ...expandedSetups];
}

function getSection(history: GameHistory, recentSince: Day): TonightSection {
	if (history.isFavorite) return "favorite";
	if (history.playCount === 0) return "neverPlayed";
	const isRecent = (history.lastPlayedOn ?? "") > recentSince;
	return isRecent ? "recent" : "longUnplayed";
}

/** Every base game in `pool` that fits. `unknownCount` games were excluded only for a missing value. */
export function listTonightGames(
	pool: readonly PooledGame[],
	{ filters, getHistory, viewerId, today }: TonightOptions,
): { games: TonightGame[]; unknownCount: number } {
	const expansionsByBaseId = new Map<string, PooledGame[]>();
	for (const expansion of pool)
		for (const baseId of expansion.game.baseGameIds)
			appendItem(expansionsByBaseId, baseId, expansion);
	const recentSince = addToDay(today, -LONG_UNPLAYED_MONTHS, "month");
	const games: TonightGame[] = [];
	let unknownCount = 0;

	for (const base of pool) {
		if (base.game.isExpansion) continue;
		const expansions = base.gameIds.flatMap(
			(id) => expansionsByBaseId.get(id) ?? [],
		);
		const setups = applyFilters(listSetups(base, expansions), filters);
		const [setup] = setups.matches;
		if (setup) {
			const history = getHistory(base.game);
			const section = getSection(history, recentSince);
			games.push({ ...base, ...setup, ...history, section });
		} else if (setups.unknown > 0) unknownCount++;
	}

	const getOwnerRank = ({ ownerIds }: TonightGame) =>
		ownerIds.includes(viewerId) ? 0 : 1;
	// The sort is stable, so ties keep the pool's order by name.
	games.sort(
		(a, b) =>
			tonightSections.indexOf(a.section) - tonightSections.indexOf(b.section) ||
			compareText(a.lastPlayedOn ?? "", b.lastPlayedOn ?? "") ||
			getOwnerRank(a) - getOwnerRank(b),
	);
	return { games, unknownCount };
}

/** `listTonightGames` without the copies that are lent out. `awayGames` would fit if those were back. */
export function planTonight(
	shelves: readonly OwnerShelf[],
	options: TonightOptions,
): ReturnType<typeof listTonightGames> & { awayGames: TonightGame[] } {
	const result = listTonightGames(
		poolShelves(shelves.map(omitAwayGames)),
		options,
	);
	if (!shelves.some(({ items }) => items.some(({ isAway }) => isAway)))
		return { ...result, awayGames: [] };
	const availableIds = new Set(result.games.flatMap(({ gameIds }) => gameIds));
	const awayGames = listTonightGames(
		poolShelves(shelves),
		options,
	).games.filter(({ gameIds }) => !gameIds.some((id) => availableIds.has(id)));
	return { ...result, awayGames };
}
