/**
 * Maps the path of a field that holds ids to "games", "people" or a collection's name.
 * A path passes through arrays, as in `expansionIds` or `participants.guestId`. A path to games has one segment.
 */
export type References = Readonly<Record<string, string>>;

export interface Reference {
	target: string;
	id: string;
}

function mapPath(
	value: unknown,
	path: readonly string[],
	mapId: (id: string) => string | null,
): unknown {
	if (Array.isArray(value)) {
		const elements = value.map((element) => mapPath(element, path, mapId));
		return [...new Set(elements)].filter((element) => element !== null);
	}
	const [field, ...rest] = path;
	if (!field) return typeof value === "string" ? mapId(value) : value;
	const fields = value as Record<string, unknown> | null;
	if (fields?.[field] === undefined) return value;
	return { ...fields, [field]: mapPath(fields[field], rest, mapId) };
}

/** Replaces each referenced id. Arrays drop the ids that map to null or become duplicates. */
export function mapReferences<Fields extends object>(
	fields: Fields,
	references: References = {},
	mapId: (reference: Reference) => string | null,
): Fields {
	let mapped: unknown = fields;
	for (const [path, target] of Object.entries(references))
		mapped = mapPath(mapped, path.split("."), (id) => mapId({ target, id }));
	return mapped as Fields;
}

export function listReferences(
	fields: object,
	references?: References,
): Reference[] {
	const found: Reference[] = [];
	mapReferences(fields, references, (reference) => {
		found.push(reference);
		return reference.id;
	});
	return found;
}

export function listReferencedIds(
	fields: object,
	references: References | undefined,
	target: string,
): string[] {
	return listReferences(fields, references)
		.filter((reference) => reference.target === target)
		.map(({ id }) => id);
}

export function listReferencePaths(
	references: References = {},
	target: string,
): string[] {
	return Object.keys(references).filter((path) => references[path] === target);
}
