import { DataTypes, type Sequelize } from "sequelize";
import type { LinkKind } from "@lidlift/core/links/schemas";
import type { NotificationKind } from "@lidlift/core/notifications/schemas";
import { idColumn, keyColumn, type Table } from "./table";

export interface ShareLinkRow {
	id: string;
	token: string;
	profileId: string;
	kind: LinkKind;
	title: string | null;
	createdAt: Date;
	expiresAt: Date | null;
}

export interface NotificationRow {
	id: string;
	profileId: string;
	actorId: string | null;
	kind: NotificationKind;
	subjectId: string | null;
	title: string | null;
	mailLines: string[];
	isRead: boolean;
	createdAt: Date;
}

export interface SharingModels {
	ShareLink: Table<ShareLinkRow, "token" | "profileId" | "kind">;
	Block: Table<
		{
			blockerId: string;
			blockedId: string;
			createdAt: Date;
			importJobId: string | null;
		},
		"blockerId" | "blockedId"
	>;
	Notification: Table<NotificationRow, "profileId" | "kind">;
	MailOptOut: Table<
		{ profileId: string; importJobId: string | null },
		"profileId"
	>;
	/** A mail to the operator that is not sent yet. It references no profile, so deleting an account can't suppress it. */
	PendingReport: Table<
		{ id: string; subject: string; text: string; createdAt: Date },
		"subject" | "text"
	>;
}

export function defineSharingModels(sequelize: Sequelize): SharingModels {
	const models: SharingModels = {
		ShareLink: sequelize.define("share_links", {
			id: idColumn(),
			token: DataTypes.TEXT,
			profileId: DataTypes.UUID,
			kind: DataTypes.TEXT,
			title: DataTypes.TEXT,
			createdAt: DataTypes.DATE,
			expiresAt: DataTypes.DATE,
		}),
		Block: sequelize.define("blocks", {
			blockerId: keyColumn(),
			blockedId: keyColumn(),
			importJobId: DataTypes.UUID,
			createdAt: DataTypes.DATE,
		}),
		Notification: sequelize.define("notifications", {
			id: idColumn(),
			profileId: DataTypes.UUID,
			actorId: DataTypes.UUID,
			kind: DataTypes.TEXT,
			subjectId: DataTypes.UUID,
			title: DataTypes.TEXT,
			mailLines: DataTypes.ARRAY(DataTypes.TEXT),
			isRead: DataTypes.BOOLEAN,
			createdAt: DataTypes.DATE,
		}),
		MailOptOut: sequelize.define("mail_opt_outs", {
			profileId: keyColumn(),
			importJobId: DataTypes.UUID,
		}),
		PendingReport: sequelize.define("pending_reports", {
			id: idColumn(),
			subject: DataTypes.TEXT,
			text: DataTypes.TEXT,
			createdAt: DataTypes.DATE,
		}),
	};
	const Profile = sequelize.model("profiles");
	models.Block.belongsTo(Profile, { as: "blocked", foreignKey: "blockedId" });
	models.Notification.belongsTo(Profile, {
		as: "actor",
		foreignKey: "actorId",
	});
	return models;
}
