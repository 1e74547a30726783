import type { Sequelize } from "sequelize";
import { mapCollections } from "@lidlift/core/collection-registry";
import { defineAccountModels } from "./account-models";
import { defineCatalogModels } from "./catalog-models";
import { defineCollectionModel } from "./collection-tables";
import { defineFriendModels } from "./friend-models";
import { defineGame } from "./game";
import { defineImportModels } from "./import-models";
import { defineNightModels } from "./night-models";
import { definePhotoModels } from "./photo-models";
import { definePlay } from "./play";
import { definePlayDeparture, definePlayParticipant } from "./play-participant";
import { defineRulesModels } from "./rules-models";
import { defineSharingModels } from "./sharing-models";
import { defineShelfItem } from "./shelf-item";

/** Each model is named after its table. Constraints and defaults live in the migrations alone. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Models is derived from it
export function defineModels(sequelize: Sequelize) {
	const models = {
		Game: defineGame(sequelize),
		ShelfItem: defineShelfItem(sequelize),

		Play: definePlay(sequelize),
		PlayParticipant: definePlayParticipant(sequelize),
		PlayDeparture: definePlayDeparture(sequelize),
		collections: mapCollections((collection) =>
			defineCollectionModel(sequelize, collection),
		),
		...defineAccountModels(sequelize),
		...defineCatalogModels(sequelize),
		...defineFriendModels(sequelize),
		...definePhotoModels(sequelize),
		...defineImportModels(sequelize),
		...defineRulesModels(sequelize),
		...defineSharingModels(sequelize),
		...defineNightModels(sequelize),
	};
	const { Friendship, PlayOffer, Profile } = models;
	Friendship.belongsTo(Profile, { as: "sender", foreignKey: "requesterId" });
	Friendship.belongsTo(Profile, { as: "recipient", foreignKey: "addresseeId" });
	PlayOffer.belongsTo(Profile, { as: "sender", foreignKey: "loggerId" });
	PlayOffer.belongsTo(Profile, { as: "recipient", foreignKey: "friendId" });

	models.PlayParticipant.belongsTo(models.Play, {
		as: "play",
		foreignKey: "playId",
	});
	return models;
}

export type Models = ReturnType<typeof defineModels>;
