import type { z } from "zod";
import { id as uuid } from "@lidlift/core/field-schemas";
import {
	externalId as bggId,
	gameFacts,
	type GameFacts,
} from "@lidlift/core/games/schemas";
import { isBggImageUrl } from "@lidlift/core/games/shelf-details";
import type { SourceGame } from "@lidlift/core/imports/batch";
import { limits } from "@lidlift/core/limits";
import { nameKey } from "@lidlift/core/names";
import type { Summary } from "../summary";
import { cleanName } from "./clean-text";

export interface CleanGame extends GameFacts {
	id: string | null;
	externalId: number | null;
	ownName: string | null;
	coverUrl: string | null;
	isExpansion: boolean;
	isManual: boolean | null;
	nameKey: string;
	/** Equal wherever a source means the same game. */
	identity: string;
}

export function orUnknown<T>(shape: z.ZodType<T>, value: unknown): T | null {
	return value ? (shape.safeParse(value).data ?? null) : null;
}

function cleanCoverUrl(
	text: string | null | undefined,
	summary: Summary,
): string | null {
	const url = text?.trim().replace(/^(http:)?\/\//, "https://");
	if (!url) return null;
	if (isBggImageUrl(url)) return url;
	summary.countOmission(
		1,
		"cover that is not on BoardGameGeek",
		"covers that are not on BoardGameGeek",
	);
	return null;
}

/** Gives nothing, and says why, when the name can't be kept. */
export function cleanGame(
	game: SourceGame,
	summary: Summary,
): CleanGame | undefined {
	const name = cleanName(game.name);
	if (!name || game.name.trim().length > limits.nameLength) {
		summary.skip(
			name
				? `The name has more than ${limits.nameLength} characters`
				: "No game name",
			name,
		);
		return undefined;
	}
	const facts = gameFacts.shape;
	const id = orUnknown(uuid, game.id);
	const externalId = orUnknown(bggId, game.externalId);
	const year = orUnknown(facts.year, game.year);
	const minPlayers = orUnknown(facts.minPlayers, game.minPlayers);
	const maxPlayers = orUnknown(facts.maxPlayers, game.maxPlayers);
	const key = nameKey(name);
	return {
		id,
		externalId,
		name,
		year,
		minPlayers,
		maxPlayers: (minPlayers ?? 0) > (maxPlayers ?? 0) ? null : maxPlayers,
		playMinutes: orUnknown(facts.playMinutes, game.playMinutes),
		difficulty: orUnknown(facts.difficulty, game.difficulty),
		designers: orUnknown(facts.designers, game.designers),
		minAge: orUnknown(facts.minAge, game.minAge),
		bestPlayerCounts: orUnknown(facts.bestPlayerCounts, game.bestPlayerCounts),
		recommendedPlayerCounts: orUnknown(
			facts.recommendedPlayerCounts,
			game.recommendedPlayerCounts,
		),
		ownName: cleanName(game.ownName),
		coverUrl: cleanCoverUrl(game.coverUrl, summary),
		isExpansion: game.isExpansion ?? false,
		isManual: game.isManual ?? null,
		nameKey: key,
		identity: id ?? (externalId ? `#${externalId}` : `${key} ${year}`),
	};
}
