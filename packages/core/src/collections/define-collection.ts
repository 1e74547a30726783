import type { z } from "zod";
import type { References } from "./references";

export type RecordFields = Record<string, unknown>;

/** A kind of record that devices edit offline and sync. docs/architecture.md lists what follows from a definition. */
export interface Collection<
	Schema extends z.ZodObject = z.ZodObject,
	Name extends string = string,
	RecordName extends string = string,
	Key extends "id" | "gameId" = "id" | "gameId",
	Defaults extends object = RecordFields,
> {
	/** Its key in the library, the pull, the archive and the list response. */
	name: Name;
	/** Completes the names of its edits: "Guest" gives `createGuest`, `updateGuest` and `deleteGuest`. */
	recordName: RecordName;
	path: `/${string}`;
	/** Who reads and writes a record: one profile, or everyone who shares the shelf. */
	scope: "profile" | "shelf";
	/** Records keyed by `gameId` have no create or delete edit: an update starts from `defaults`. */
	key: Key;
	/** The fields besides the key. A function, so that the app starts without evaluating zod. */
	createSchema(): Schema;
	/** Response fields that the server's own handler for the create route adds to the record. */
	createResponseShape?(): z.ZodRawShape;
	/** The fields that a create may omit. A field added after a release needs one, for older archives and queued edits. */
	defaults: Defaults;
	references?: References;
	/** The fields that erasing a deleted record keeps, besides its required references. */
	retainedFields?: readonly string[];
	/** Names a record in the list of unsynced edits, such as "the guest Jon". */
	describeRecord(fields: Partial<z.output<Schema>>, gameName: string): string;
	/** Adds to an edit the fields that follow from those it sets. */
	completeChange?(change: Partial<z.output<Schema>>): Partial<z.output<Schema>>;
	/** Checks the rules that span fields. Throws an ApiError. */
	validateRecord?(fields: z.output<Schema>): void;
	/** An imported record is merged into an existing one with the same natural key. */
	getNaturalKey?(fields: z.output<Schema>): string;
	/** For two records whose games become one. By default `target` wins, and `source` fills its default values. */
	mergeRecords?(
		target: z.output<Schema>,
		source: z.output<Schema>,
		request?: MergeRequest,
	): z.output<Schema>;
}

/** Present when the records' owner asked for the merge, by linking a game. */
export interface MergeRequest {
	keepRating?: "manual" | "catalog";
}

export function defineCollection<
	Schema extends z.ZodObject,
	Name extends string,
	RecordName extends string,
	Key extends "id" | "gameId",
	Defaults extends Partial<z.output<Schema>>,
>(
	collection: Collection<Schema, Name, RecordName, Key, Defaults>,
): typeof collection {
	return collection;
}

export type FieldsOf<C extends Collection> = z.output<
	ReturnType<C["createSchema"]>
>;

/** A record as devices and the API see it. */
export type RecordOf<C extends Collection> = FieldsOf<C> &
	Record<C["key"], string>;
