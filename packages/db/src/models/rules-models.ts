import { DataTypes, type Sequelize } from "sequelize";
import type { GuidePart, Passage, Rulebook } from "@lidlift/core/rules/schemas";
import { idColumn, keyColumn, type Table } from "./table";

interface RulebookRow extends Pick<
	Rulebook,
	"id" | "gameId" | "uploadedBy" | "name" | "pages" | "status" | "message"
> {
	guide: GuidePart[];
}

interface RulebookPieceRow {
	rulebookId: string;
	position: number;
	bytes: Buffer;
}

interface RulesQuestionRow {
	id: string;
	profileId: string;
	gameId: string;
	rulebookId: string | null;
	question: string;
	answer: string | null;
	citedPages: number[];
	passages: Pick<Passage, "position" | "marks">[];
	createdAt: Date;
}

interface QuestionChargeRow {
	id: string;
	profileId: string;
	askedAt: Date;
	reservedUntil: Date | null;
}

export interface RulesModels {
	Rulebook: Table<RulebookRow, "gameId" | "uploadedBy" | "name" | "pages">;
	RulebookPiece: Table<RulebookPieceRow>;
	RulesQuestion: Table<RulesQuestionRow>;
	QuestionCharge: Table<QuestionChargeRow, "profileId" | "askedAt">;
}

export function defineRulesModels(sequelize: Sequelize): RulesModels {
	return {
		Rulebook: sequelize.define("rulebooks", {
			id: idColumn(),
			gameId: DataTypes.UUID,
			uploadedBy: DataTypes.UUID,
			name: DataTypes.TEXT,
			pages: DataTypes.INTEGER,
			status: DataTypes.TEXT,
			message: DataTypes.TEXT,
			guide: DataTypes.JSONB,
		}),
		RulebookPiece: sequelize.define("rulebook_pieces", {
			rulebookId: keyColumn(),
			position: { type: DataTypes.INTEGER, primaryKey: true },
			bytes: DataTypes.BLOB,
		}),
		RulesQuestion: sequelize.define("rules_questions", {
			id: idColumn(),
			profileId: DataTypes.UUID,
			gameId: DataTypes.UUID,
			rulebookId: DataTypes.UUID,
			question: DataTypes.TEXT,
			answer: DataTypes.TEXT,
			citedPages: DataTypes.ARRAY(DataTypes.INTEGER),
			passages: DataTypes.JSONB,
			createdAt: DataTypes.DATE,
		}),
		QuestionCharge: sequelize.define("question_charges", {
			id: idColumn(),
			profileId: DataTypes.UUID,
			askedAt: DataTypes.DATE,
			reservedUntil: DataTypes.DATE,
		}),
	};
}
