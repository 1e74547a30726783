import { DataTypes, type ModelStatic, type Sequelize } from "sequelize";
import type { GuidePart, Passage, Rulebook } from "@lidlift/core/rules/schemas";
import { definePieceTable, type PieceTable } from "./file-pieces";
import type { GameRow } from "./game";
import { idColumn, keyColumn, type Instance, type Table } from "./table";

interface RulebookRow extends Pick<
	Rulebook,
	"id" | "gameId" | "uploadedBy" | "name" | "pages" | "status" | "message"
> {
	guide: GuidePart[];
	/** The PDF and all that is derived from it. */
	byteCount: number;
	createdAt: Date;
}

interface RulebookChunkRow extends Omit<Passage, "marks"> {
	rulebookId: string;
	headingTerms: string;
	terms: string;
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
	Rulebook: ModelStatic<
		Instance<RulebookRow, "gameId" | "uploadedBy" | "name" | "pages"> & {
			game: GameRow;
		}
	>;
	RulebookPiece: PieceTable;
	RulebookChunk: Table<RulebookChunkRow>;
	RulesQuestion: ModelStatic<
		Instance<RulesQuestionRow, keyof RulesQuestionRow> & { game: GameRow }
	>;
	QuestionCharge: Table<QuestionChargeRow, "profileId" | "askedAt">;
}

export function defineRulesModels(sequelize: Sequelize): RulesModels {
	const models: RulesModels = {
		Rulebook: sequelize.define("rulebooks", {
			id: idColumn(),
			gameId: DataTypes.UUID,
			uploadedBy: DataTypes.UUID,
			name: DataTypes.TEXT,
			pages: DataTypes.INTEGER,
			status: DataTypes.TEXT,
			message: DataTypes.TEXT,
			guide: DataTypes.JSONB,
			byteCount: DataTypes.INTEGER,
			createdAt: DataTypes.DATE,
		}),
		RulebookPiece: definePieceTable(
			sequelize,
			"rulebook_pieces",
			"rulebook_id",
		),
		RulebookChunk: sequelize.define("rulebook_chunks", {
			rulebookId: keyColumn(),
			position: { type: DataTypes.INTEGER, primaryKey: true },
			page: DataTypes.INTEGER,
			heading: DataTypes.TEXT,
			text: DataTypes.TEXT,
			headingTerms: DataTypes.TEXT,
			terms: DataTypes.TEXT,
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
	const { Rulebook, RulesQuestion } = models;
	const Game = sequelize.model("games");
	const Profile = sequelize.model("profiles");
	Rulebook.belongsTo(Game, { as: "game", foreignKey: "gameId" });
	Rulebook.belongsTo(Profile, { as: "uploader", foreignKey: "uploadedBy" });
	Rulebook.hasMany(models.RulebookPiece, {
		as: "pieces",
		foreignKey: "fileId",
	});
	Rulebook.hasMany(models.RulebookChunk, {
		as: "chunks",
		foreignKey: "rulebookId",
	});
	RulesQuestion.belongsTo(Game, { as: "game", foreignKey: "gameId" });
	RulesQuestion.belongsTo(Rulebook, {
		as: "rulebook",
		foreignKey: "rulebookId",
	});
	models.QuestionCharge.belongsTo(Profile, {
		as: "profile",
		foreignKey: "profileId",
	});
	return models;
}
