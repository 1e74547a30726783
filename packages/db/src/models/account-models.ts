import { DataTypes, type Sequelize } from "sequelize";
import { idColumn, keyColumn, type Table } from "./table";

export interface ProfileRow {
	id: string;
	handle: string;
	displayName: string;
	householdId: string | null;
	householdJoinedAt: Date | null;
	broughtGames: boolean;
	createdAt: Date;
}

export interface HouseholdRow {
	id: string;
	ownerId: string;
	inviteCode: string;
	inviteExpiresAt: Date;
	membershipRenewsAt: Date | null;
}

export interface PurchaseRow {
	id: string;
	receipt: string;
	buyerId: string | null;
	householdId: string | null;
	renewsAt: Date;
}

interface AppliedEditRow {
	profileId: string;
	id: string;
	outcome: unknown;
	mentionedIds: string[];
	appliedAt: Date;
}

export interface AccountModels {
	AuthUser: Table<{ id: string; email: string }>;
	Profile: Table<ProfileRow, "id" | "handle" | "displayName">;
	Household: Table<HouseholdRow, "ownerId" | "inviteCode" | "inviteExpiresAt">;
	Purchase: Table<PurchaseRow>;
	AppliedEdit: Table<AppliedEditRow, "profileId" | "id">;
	DeletedAccount: Table<{ idHash: Buffer }>;
}

export function defineAccountModels(sequelize: Sequelize): AccountModels {
	const models: AccountModels = {
		// better-auth creates these rows, so the model has only the columns that Lidlift reads.
		AuthUser: sequelize.define("auth_users", {
			id: idColumn(),
			email: DataTypes.TEXT,
		}),
		Profile: sequelize.define("profiles", {
			id: idColumn(),
			handle: DataTypes.TEXT,
			displayName: DataTypes.TEXT,
			householdId: DataTypes.UUID,
			householdJoinedAt: DataTypes.DATE,
			broughtGames: DataTypes.BOOLEAN,
			createdAt: DataTypes.DATE,
		}),
		Household: sequelize.define("households", {
			id: idColumn(),
			ownerId: DataTypes.UUID,
			inviteCode: DataTypes.TEXT,
			inviteExpiresAt: DataTypes.DATE,
			membershipRenewsAt: DataTypes.DATE,
		}),
		Purchase: sequelize.define("purchases", {
			id: keyColumn(DataTypes.TEXT),
			receipt: DataTypes.TEXT,
			buyerId: DataTypes.UUID,
			householdId: DataTypes.UUID,
			renewsAt: DataTypes.DATE,
		}),
		AppliedEdit: sequelize.define("applied_edits", {
			profileId: keyColumn(),
			id: idColumn(),
			outcome: DataTypes.JSON,
			appliedAt: DataTypes.DATE,
			mentionedIds: DataTypes.ARRAY(DataTypes.UUID),
		}),
		DeletedAccount: sequelize.define("deleted_accounts", {
			idHash: keyColumn(DataTypes.BLOB),
		}),
	};
	models.AuthUser.hasOne(models.Profile, { as: "profile", foreignKey: "id" });
	return models;
}
