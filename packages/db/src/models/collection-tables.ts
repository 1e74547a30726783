import {
	DataTypes,
	type Model,
	type ModelStatic,
	type Sequelize,
} from "sequelize";
import type { CollectionName } from "@lidlift/core/collection-registry";
import type { Collection } from "@lidlift/core/collections/define-collection";
import { challengeTable } from "./challenge";
import type { CollectionTable } from "./collection-table";
import { copyTable } from "./copy";
import { coverTable } from "./cover";
import { guestTable } from "./guest";
import { loanTable } from "./loan";
import { gameNightTable } from "./night-models";
import { campaignTable, groupTable } from "./party-tables";
import { personalTable } from "./personal-game-data";
import { replacedNoteTable } from "./replaced-note";
import { shelfDetailsTable } from "./shelf-details";
import { keyColumn } from "./table";
import { wishTable } from "./wish";

const tables: Record<CollectionName, CollectionTable> = {
	personal: personalTable,
	shelfDetails: shelfDetailsTable,
	guests: guestTable,
	groups: groupTable,
	campaigns: campaignTable,
	replacedNotes: replacedNoteTable,
	copies: copyTable,
	wishes: wishTable,
	loans: loanTable,
	covers: coverTable,
	gameNights: gameNightTable,
	challenges: challengeTable,
};

export function getCollectionTable({ name }: Collection): CollectionTable {
	return tables[name as CollectionName];
}

/** The primary key is the owner and the record's key, so an id in one account says nothing about another's. */
export function defineCollectionModel(
	sequelize: Sequelize,
	collection: Collection,
): ModelStatic<Model> {
	const { tableName, columns } = getCollectionTable(collection);
	return sequelize.define(
		collection.name,
		{
			...(collection.scope === "shelf"
				? { shelfId: keyColumn(), profileId: DataTypes.UUID }
				: { profileId: keyColumn() }),
			[collection.key]: keyColumn(),
			...columns,
			...(collection.key === "id" && { deleted: DataTypes.BOOLEAN }),
			stamps: DataTypes.JSONB,
			importJobId: DataTypes.UUID,
		},
		{ tableName },
	);
}
