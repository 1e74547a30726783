/**
 * Adds a random choice to those drawn so far. Nothing comes twice until everything has come once,
 * and then the new round doesn't start with the one on show.
 */
export function drawNext<Choice>(
	choices: readonly Choice[],
	drawn: readonly Choice[],
	random = Math.random,
): Choice[] {
	const seen = new Set(drawn);
	const fresh = choices.filter((choice) => !seen.has(choice));
	const others = choices.filter((choice) => choice !== drawn.at(-1));
	const pool = [fresh, others].find(({ length }) => length > 0) ?? choices;
	const at = Math.floor(random() * pool.length);
	return [...(pool === fresh ? drawn : []), ...pool.slice(at, at + 1)];
}

/** Like `drawNext`, but each round continues with `favored` until all of those have come. */
export function drawFavoredFirst<Choice>(
	choices: readonly Choice[],
	favored: readonly Choice[],
	drawn: readonly Choice[],
): Choice[] {
	const hasUndrawnFavored = favored.some((choice) => !drawn.includes(choice));
	return drawNext(hasUndrawnFavored ? favored : choices, drawn);
}
