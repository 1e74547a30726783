import { DataTypes, type Sequelize } from "sequelize";
import { definePurchase, type PurchaseRow } from "./purchase";
import { idColumn, type Table } from "./table";

export interface AccountModels {
	AuthUser: Table<{ id: string; email: string }>;
	AuthSession: Table<{ id: string; userId: string }>;
	Purchase: Table<PurchaseRow>;
}

/** better-auth creates the auth_ rows, so those models have only the columns that Lidlift reads. */
export function defineAccountModels(sequelize: Sequelize): AccountModels {
	const models: AccountModels = {
		AuthUser: sequelize.define("auth_users", {
			id: idColumn(),
			email: DataTypes.TEXT,
		}),
		AuthSession: sequelize.define("auth_sessions", {
			id: idColumn(),
			userId: { type: DataTypes.UUID, field: "userId" },
		}),
		Purchase: definePurchase(sequelize),
	};
	const Profile = sequelize.model("profiles");
	models.AuthUser.hasOne(Profile, { as: "profile", foreignKey: "id" });
	models.AuthSession.belongsTo(models.AuthUser, {
		as: "user",
		foreignKey: "userId",
	});
	models.Purchase.belongsTo(Profile, { as: "buyer", foreignKey: "buyerId" });
	models.Purchase.belongsTo(sequelize.model("households"), {
		foreignKey: "householdId",
	});
	return models;
}
