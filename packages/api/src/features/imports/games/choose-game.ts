import type { CleanGame } from "../prepare/clean-game";

export type Claim = Pick<CleanGame, "id" | "externalId" | "year">;

/** A catalog game, or a manual game that the person already uses. */
export interface Candidate {
	id: string;
	/** For a linked manual game, its catalog game. */
	gameId: string;
	name: string;
	nameKey: string;
	externalId: number | null;
	year: number | null;
	isManual: boolean;
	isOnShelf: boolean;
}

interface Candidates {
	sameExternalId: Candidate[];
	/** By their name or an alternate one. */
	sameName: Candidate[];
}

function differ<T>(a: T | null | undefined, b: T | null | undefined): boolean {
	return a != null && b != null && a !== b;
}

function couldBe(
	source: CleanGame,
	game: Candidate,
	claim: Claim | undefined,
): boolean {
	if (source.isManual && !game.isManual) return false;
	if (differ(source.id, claim?.id)) return false;
	if (source.externalId && game.externalId)
		return source.externalId === game.externalId;
	// What the source itself tells apart stays apart.
	if (differ(source.externalId, claim?.externalId)) return false;
	if (differ(source.year, claim?.year) && source.year !== game.year)
		return false;
	// A bare name and year may be a later edition of the catalog's game. With an id, the year is the game's own.
	const yearsApart =
		source.year && game.year ? Math.abs(source.year - game.year) : 0;
	return yearsApart <= 1 || !(game.isManual || source.externalId);
}

/** Applies each preference that leaves something. */
function narrow(
	games: Candidate[],
	...preferences: ((game: Candidate) => boolean)[]
): Candidate[] {
	return preferences.reduce(
		(left, prefers) => (left.some(prefers) ? left.filter(prefers) : left),
		games,
	);
}

/** By BoardGameGeek id, then by exact name, then by normalized name, with the year to tell namesakes apart. */
export function chooseGame(
	source: CleanGame,
	{ sameExternalId, sameName }: Candidates,
	claims: ReadonlyMap<string, Claim>,
): Candidate | "unknown" | "ambiguous" {
	const fits = (game: Candidate) =>
		couldBe(source, game, claims.get(game.gameId));
	const byId = sameExternalId.filter(fits);
	const byName = sameName.filter(fits);
	const [best, ...rivals] = narrow(
		byId.length > 0 ? byId : byName,
		(game) => game.nameKey === source.nameKey,
		(game) => game.name === source.name,
		(game) => source.year !== null && game.year === source.year,
		(game) => game.isOnShelf,
		(game) => !game.isManual,
	);
	if (!best) return "unknown";
	const isAmbiguous =
		byId.length === 0 && rivals.some((game) => game.gameId !== best.gameId);
	if (best.isOnShelf) return isAmbiguous ? "ambiguous" : best;

	// The catalog may have gained the game since the person shelved their own, which must not come twice.
	const shelved = [...byId, ...byName].find(
		(game) => game.isManual && game.isOnShelf,
	);
	return shelved ?? (isAmbiguous ? "ambiguous" : best);
}
