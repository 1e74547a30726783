import { mapCollections } from "@lidlift/core/collection-registry";
import type { RecordFields } from "@lidlift/core/collections/define-collection";
import { getOriginalGame } from "@lidlift/core/games/apply-shelf-details";
import { gameFacts, type Game } from "@lidlift/core/games/schemas";
import { byId } from "@lidlift/core/index-rows";
import type { Library } from "@lidlift/core/library";
import { memoizeByIdentity } from "@lidlift/core/memoize-by-identity";
import { playFields, type Play } from "@lidlift/core/plays/schemas";
import type { ShelfEntry } from "@lidlift/core/shelf/schemas";
import type { SetName } from "@lidlift/core/sync/record-sets";
import { sameData } from "../same-data";

export interface PlannedEdit {
	name: string;
	input: { params?: { id: string }; body: object };
}

/** The fields of `lost` that differ from `current`, among those in `fields`. */
function pickChangedFields(
	lost: RecordFields,
	current: RecordFields,
	fields: object = lost,
): RecordFields {
	return Object.fromEntries(
		Object.entries(lost).filter(
			([field, value]) => field in fields && !sameData(value, current[field]),
		),
	);
}

const isEmpty = (fields: object): boolean => Object.keys(fields).length === 0;

function planUpdate(name: string, id: string, body: object): PlannedEdit[] {
	return isEmpty(body) ? [] : [{ name, input: { params: { id }, body } }];
}

function planLinks(
	{ gameRedirects = {} }: Library["account"],
	{ account, games }: Library,
): PlannedEdit[] {
	return Object.entries(gameRedirects)
		.filter(([id]) => games.has(id) && !account.gameRedirects?.[id])
		.flatMap(([id, gameId]) => planUpdate("linkGame", id, { gameId }));
}

function planGame(lost: Game, library: Library): PlannedEdit[] {
	if (!lost.isMine) return [];
	const current = getOriginalGame(library, lost.id);
	const facts = pickChangedFields(lost, current ?? {}, gameFacts.shape);
	return current
		? planUpdate("updateGame", lost.id, facts)
		: [{ name: "createGame", input: { body: { ...facts, id: lost.id } } }];
}

function planShelfEntry(
	{ addedBy, addedAt, ...lost }: ShelfEntry,
	{ shelf }: Library,
): PlannedEdit[] {
	const current = shelf.get(lost.gameId);
	if (!current)
		return [{ name: "addToShelf", input: { body: { ...lost, addedAt } } }];
	const { tags, ...fields } = pickChangedFields(lost, current);
	const addTags = lost.tags.filter((tag) => !current.tags.includes(tag));
	const removeTags = current.tags.filter((tag) => !lost.tags.includes(tag));
	if (isEmpty(fields) && addTags.length + removeTags.length === 0) return [];
	const body = { ...fields, addTags, removeTags, gameIds: [lost.gameId] };
	return [{ name: "updateShelf", input: { body } }];
}

function planRemoval(
	{ gameId }: ShelfEntry,
	{ shelf }: Library,
): PlannedEdit[] {
	const body = { gameIds: [gameId], removed: true };
	return shelf.has(gameId) ? [{ name: "updateShelf", input: { body } }] : [];
}

const indexPlays = memoizeByIdentity((plays: readonly Play[]) => byId(plays));

function planPlay(lost: Play, { account, plays }: Library): PlannedEdit[] {
	if (lost.createdBy !== account.profile.id) return [];
	const current = indexPlays(plays).get(lost.id);
	if (!current) return [{ name: "createPlay", input: { body: lost } }];
	const currentParticipants = byId(current.participants);
	const participants = lost.participants.filter(
		(participant) =>
			!isEmpty(
				pickChangedFields(
					participant,
					currentParticipants.get(participant.id) ?? {},
				),
			),
	);
	const removedParticipantIds = [...currentParticipants.keys()].filter(
		(id) => !lost.participants.some((participant) => participant.id === id),
	);
	return planUpdate("updatePlay", lost.id, {
		...pickChangedFields(lost, current, playFields.shape),
		...(participants.length > 0 && { participants }),
		...(removedParticipantIds.length > 0 && { removedParticipantIds }),
	});
}

const planners: Partial<
	Record<SetName, (lost: never, library: Library) => PlannedEdit[]>
> = {
	account: planLinks,
	games: planGame,
	shelf: planShelfEntry,
	removed: planRemoval,
	plays: planPlay,
	...mapCollections(
		({ name, recordName, key, defaults }) =>
			(lost: RecordFields, library: Library) => {
				const id = lost[key] as string;
				const current = library[name].get(id);
				if (!current && key === "id")
					return [{ name: `create${recordName}`, input: { body: lost } }];
				const fields = pickChangedFields(
					lost,
					current ?? { ...defaults, [key]: id },
				);
				return planUpdate(`update${recordName}`, id, fields);
			},
	),
	// A device can't send the photo again, and its id alone would hide the cover that the server has.
	covers: () => [],
};

/** The edits that put the `lost` record of the set `name` back into `library`. Empty if `library` already has it. */
export function planEdits(
	name: SetName,
	lost: unknown,
	library: Library,
): PlannedEdit[] {
	return planners[name]?.(lost as never, library) ?? [];
}
