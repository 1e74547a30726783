import type { Stamps } from "../edits/field-timestamps";
import type { Profile } from "../profile/schemas";
import { getShelfId } from "../profile/shelf-id";
import type { Collection, RecordFields } from "./define-collection";

/** A record as a server stores it, with the state that devices never receive. */
export interface StoredRecord<Fields = RecordFields> {
	record: Fields;
	/** The profile or shelf that has the record, by the collection's scope. */
	ownerId: string;
	/** Who recorded it. */
	profileId: string;
	stamps: Stamps;
	/** A deleted record keeps its row, so that references stay valid and neither a late edit nor an import restores it. */
	deleted?: boolean;
	/** On a deleted record: the record that its id now stands for. */
	mergedIntoId?: string | null;
}

export function getOwnerId({ scope }: Collection, profile: Profile): string {
	return scope === "shelf" ? getShelfId(profile) : profile.id;
}

export function getRecordKey(
	{ key }: Collection,
	record: RecordFields,
): string {
	return record[key] as string;
}
