import dayjs from "dayjs";
import type { PersonalGameData } from "@lidlift/core/games/personal-data";
import type { ShelfAddition } from "@lidlift/core/shelf/shelf-records";
import type { Dice } from "./dice";
import type { CatalogGame, SampleCatalog } from "./sample-catalog";
import type { SamplePerson } from "./sample-people";
import { scoreSheets } from "./score-sheets";

interface SampleItem {
	addition: ShelfAddition;
	opinion?: Omit<PersonalGameData, "gameId" | "exactRating">;
}

const NOTES = [
	"Best with three. Teach it with an open first round.",
	"Sleeved. The spare pieces are under the insert.",
	"One blue token is missing; we use a button.",
	"Lent out over the summer. Count the cards.",
];

function tagsFor(game: CatalogGame, dice: Dice): string[] {
	const { playMinutes, difficulty, maxPlayers } = game;
	const fits = {
		quick: playMinutes !== null && playMinutes <= 30,
		heavy: difficulty !== null && difficulty >= 3.3,
		family: difficulty !== null && difficulty <= 2 && dice.chance(70),
		party: maxPlayers !== null && maxPlayers >= 7 && (difficulty ?? 5) < 2,
		"two-player": maxPlayers === 2,
		"co-op": scoreSheets.some(
			(sheet) => sheet.game === game.name && sheet.rule === "cooperative",
		),
		sleeved: dice.chance(12),
	};
	return Object.entries(fits).flatMap(([tag, doesFit]) => (doesFit ? tag : []));
}

export function sampleShelf(
	{ ownsPercent }: SamplePerson,
	catalog: SampleCatalog,
	dice: Dice,
): SampleItem[] {
	// Everyone has the first few, so that any two shelves overlap.
	const regulars = scoreSheets
		.filter((_, rank) => rank < 3 || dice.chance(ownsPercent * 2.7))
		.flatMap(({ game, expansion }) => (expansion ? [game, expansion] : game))
		.map(catalog.named);
	const owned = new Set([
		...regulars,
		...catalog.wellKnown.filter(() => dice.chance(ownsPercent)),
	]);
	const wished = catalog.wellKnown.filter(
		(game) => !owned.has(game) && dice.chance(ownsPercent / 3),
	);

	return [...owned, ...wished].map((game) => {
		const isRegular = regulars.includes(game);
		const daysAgo = isRegular ? dice.between(370, 1100) : dice.between(2, 1100);
		const addition: ShelfAddition = {
			gameId: game.id,
			status: owned.has(game) ? "owned" : "wishlist",
			tags: owned.has(game) ? tagsFor(game, dice) : [],
			addedAt: dayjs().subtract(daysAgo, "day").toISOString(),
		};
		if (!isRegular && !(owned.has(game) && dice.chance(55)))
			return { addition };
		const rating = isRegular ? dice.between(7, 10) : dice.between(5, 8);
		const privateNote = dice.chance(20) ? dice.favor(NOTES) : "";
		return {
			addition,
			opinion: { rating, favorite: rating >= 9, privateNote },
		};
	});
}
