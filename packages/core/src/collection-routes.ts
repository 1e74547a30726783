import { z } from "zod";
import {
	collectionEdits,
	collections,
	type CollectionEdit,
	type RegisteredCollection,
} from "./collection-registry";
import type {
	Collection,
	FieldsOf,
	RecordOf,
} from "./collections/define-collection";
import { id, idParams, nextCursor, nothing, pageQuery } from "./field-schemas";
import type { Route } from "./http/define-route";

type Schema<Value> = z.ZodType<Value, Value>;
type BaseRoute = Pick<Route, "method" | "path" | "summary">;
type IdKeyedCollection = Extract<RegisteredCollection, { key: "id" }>;

type CollectionRoutes = {
	[C in RegisteredCollection as `list${Capitalize<C["name"]>}`]: BaseRoute & {
		query: typeof pageQuery;
		response: Schema<
			Record<C["name"], RecordOf<C>[]> & { nextCursor?: string }
		>;
	};
} & {
	[C in IdKeyedCollection as `create${C["recordName"]}`]: BaseRoute & {
		edit: true;
		body: Schema<Partial<RecordOf<C>> & Omit<FieldsOf<C>, keyof C["defaults"]>>;
		response: Schema<RecordOf<C>>;
	};
} & {
	[C in RegisteredCollection as `update${C["recordName"]}`]: BaseRoute & {
		edit: true;
		params: typeof idParams;
		body: Schema<Partial<FieldsOf<C>>>;
		response: Schema<RecordOf<C>>;
	};
} & {
	[C in IdKeyedCollection as `delete${C["recordName"]}`]: BaseRoute & {
		edit: true;
		params: typeof idParams;
		response: typeof nothing;
	};
};

export function createRecordSchema(collection: Collection): z.ZodObject {
	return collection.createSchema().extend({ [collection.key]: id });
}

export function getListRouteName({ name }: Collection): string {
	return `list${name.charAt(0).toUpperCase()}${name.slice(1)}`;
}

function createListRoute(collection: Collection): Route {
	const { name, path, recordName, scope } = collection;
	return {
		method: "get",
		path,
		summary: `The ${recordName} records of your ${scope}`,
		query: pageQuery,
		response: z.object({
			[name]: z.array(createRecordSchema(collection)),
			nextCursor,
		}),
	};
}

function createEditRoute({ collection, action }: CollectionEdit): Route {
	const { key, path, recordName, defaults } = collection;
	const schema = collection.createSchema();
	const response = createRecordSchema(collection);
	const optionalFields = ["id", ...Object.keys(defaults)].map(
		(field) => [field, true] as const,
	);
	switch (action) {
		case "create":
			return {
				method: "post",
				path,
				summary: `Create a ${recordName} record, or restore a deleted one by its id`,
				edit: true,
				status: 201,
				body: response.partial<Record<string, true>>(
					Object.fromEntries(optionalFields),
				),
				response: response.extend(collection.createResponseShape?.() ?? {}),
			};
		case "update":
			return {
				method: "patch",
				path: key === "id" ? `${path}/:id` : `/games/:id${path}`,
				summary: `Set ${Object.keys(schema.shape).join(", ")}. Send only what changed`,
				edit: true,
				params: idParams,
				body: schema.partial(),
				response,
			};
		case "delete":
			return {
				method: "delete",
				path: `${path}/:id`,
				summary: `Delete a ${recordName} record`,
				edit: true,
				params: idParams,
				response: nothing,
			};
	}
}

export const collectionRoutes = Object.fromEntries([
	...collections.map((collection) => [
		getListRouteName(collection),
		createListRoute(collection),
	]),
	...[...collectionEdits].map(([name, edit]) => [name, createEditRoute(edit)]),
]) as CollectionRoutes;
