import { startsWithGivenName } from "../given-names";
import { parsePlayers } from "../parse-players";
import type { NamedParticipant } from "../participants";

/** Which part of a pair is the person. "unknown" if nothing shows it. */
export type NamePosition = "first" | "second" | "unknown";

const PAIR = /^(.+?)(?:\s*\((.+)\)|(?:['’]s|\s[-–]|:|\sas)\s(\p{L}.*))$/u;

function splitPair(text: string): [string, string] | undefined {
	const [, first, bracketed, second = bracketed] = PAIR.exec(text) ?? [];
	return first && second ? [first, second] : undefined;
}

/** Undefined unless most players in `cells` are pairs: "Ana (Cats)", "Cats (Ana)", "Ana - Cats" or "Ana's Goblins". */
export function findNamePosition(
	cells: string[],
	winnerCells: string[],
): NamePosition | undefined {
	const players = cells.flatMap(parsePlayers);
	const pairs = players
		.map(({ name }) => splitPair(name))
		.filter((pair) => pair !== undefined);
	if (pairs.length <= players.length / 2) return undefined;
	// Within one play, "Chris (work)" and "Chris (brother)" are namesakes.
	const hasNamesakes = cells.some((cell) => {
		const names = parsePlayers(cell)
			.flatMap(({ name }) => splitPair(name)?.[0] ?? [])
			.filter(startsWithGivenName);
		return new Set(names).size < names.length;
	});
	if (hasNamesakes) return undefined;
	// A winner column can name roles too, so it decides only where no given name does.
	for (const isPerson of [
		startsWithGivenName,
		(text: string) => winnerCells.includes(text),
	]) {
		const balance =
			pairs.filter(([first]) => isPerson(first)).length -
			pairs.filter(([, second]) => isPerson(second)).length;
		if (balance !== 0) return balance > 0 ? "first" : "second";
	}
	return "unknown";
}

export function parsePlayersWithRoles(
	cell: string,
	position: NamePosition,
): NamedParticipant[] {
	const players: NamedParticipant[] = [];
	for (const player of parsePlayers(cell)) {
		const pair = splitPair(player.name);
		const previous = players.at(-1);
		if (pair) {
			const [name = "", role] = position === "second" ? pair.reverse() : pair;
			players.push({ ...player, name, role });
		} else if (
			previous?.role &&
			!cell.includes("(") &&
			!startsWithGivenName(player.name)
		)
			// The role has a separator, as in "Ana's Atraxa, Grand Unifier".
			previous.role += `, ${player.name}`;
		else players.push(player);
	}
	return players;
}
