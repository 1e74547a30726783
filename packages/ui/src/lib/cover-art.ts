export interface CoverArt {
	ground: string;
	highlight: string;
	/** One path a colour, in a square of COVER_SIDE units. */
	layers: { fill: string; path: string }[];
}

const CELL = 20;
const CELLS = 3;
export const COVER_SIDE = CELL * CELLS;

const palettes = [
	["#431407", "#f97316", "#fde68a"],
	["#042f2e", "#14b8a6", "#fef3c7"],
	["#450a0a", "#ef4444", "#fed7aa"],
	["#172554", "#3b82f6", "#fda4af"],
	["#1a2e05", "#84cc16", "#fef9c3"],
	["#500724", "#ec4899", "#e9d5ff"],
	["#1e1b4b", "#7c3aed", "#fbbf24"],
	["#422006", "#eab308", "#fafaf9"],
	["#082f49", "#38bdf8", "#fef08a"],
] as const;

/** FNV-1a seeds a linear congruential generator, so a name draws the same cover everywhere. */
function diceFor(name: string): (sides: number) => number {
	let state = 0x811c9dc5;
	for (let at = 0; at < name.length; at++) {
		state = Math.imul(state ^ name.charCodeAt(at), 0x01000193);
	}
	return (sides) => {
		state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
		return Math.floor((state / 2 ** 32) * sides);
	};
}

function tile(kind: number, turn: number, x: number, y: number): string {
	const clockwise = [
		`${x} ${y}`,
		`${x + CELL} ${y}`,
		`${x + CELL} ${y + CELL}`,
		`${x} ${y + CELL}`,
	];
	const [corner, next, previous] = [0, 1, 3].map(
		(step) => clockwise[(turn + step) % 4],
	);
	if (kind < 3) return `M${corner}L${next}A${CELL} ${CELL} 0 0 1 ${previous}Z`;
	if (kind < 5) return `M${corner}L${next}L${previous}Z`;
	if (kind < 6)
		return `M${corner}L${next}A${CELL / 2} ${CELL / 2} 0 0 1 ${corner}Z`;
	return `M${x + 3} ${y + CELL / 2}a7 7 0 0 1 14 0a7 7 0 0 1-14 0Z`;
}

export function drawCover(name: string): CoverArt {
	const roll = diceFor(name.trim().toLowerCase());
	const [ground, main, highlight] =
		palettes[roll(palettes.length)] ?? palettes[0];
	const most = { fill: main, path: "" };
	const few = { fill: highlight, path: "" };
	const surelyLit = roll(CELLS * CELLS);
	for (let cell = 0; cell < CELLS * CELLS; cell++) {
		const layer = roll(5) === 0 || cell === surelyLit ? few : most;
		layer.path += tile(
			roll(8),
			roll(4),
			(cell % CELLS) * CELL,
			Math.floor(cell / CELLS) * CELL,
		);
	}
	return { ground, highlight, layers: [most, few] };
}
