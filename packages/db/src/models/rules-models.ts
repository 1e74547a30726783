import { DataTypes, type ModelStatic, type Sequelize } from "sequelize";
import type {
	Box,
	GuidePart,
	Passage,
	Rulebook,
	TextRange,
} from "@lidlift/core/rules/schemas";
import { definePieceTable, type PieceTable } from "./file-pieces";
import type { GameRow } from "./game";
import { idColumn, keyColumn, type Instance, type Table } from "./table";

export interface RulebookRow extends Pick<
	Rulebook,
	| "id"
	| "gameId"
	| "uploadedBy"
	| "name"
	| "pages"
	| "status"
	| "message"
	| "progress"
> {
	guide: GuidePart[];
	/** The PDF and all that is derived from it. */
	byteCount: number;
	/** Its chunks and guide come from an earlier release, and a job will replace them. */
	isOutdated: boolean;
	createdAt: Date;
}

export interface RulebookChunkRow extends Pick<
	Passage,
	"rulebookId" | "position" | "page" | "heading" | "text"
> {
	/** Each sentence's range in `text`, and its lines on the page. */
	sentences: (TextRange & { boxes: Box[] })[];
	/** An example or a tip, and not a rule. */
	isAside: boolean;
}

interface RulebookPageImageRow {
	rulebookId: string;
	page: number;
	webp: Buffer;
}

/** A reference to a chunk. It holds none of the text, which only a current reader of the rulebook may see. */
export type Citation = Pick<Passage, "rulebookId" | "position" | "marks"> &
	Partial<Pick<Passage, "quote">>;

interface RulesQuestionRow {
	id: string;
	profileId: string;
	gameId: string;
	rulebookId: string | null;
	question: string;
	answer: string | null;
	citedPages: number[];
	passages: Citation[];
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
	RulebookPageImage: Table<RulebookPageImageRow>;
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
			progress: DataTypes.JSONB,
			isOutdated: DataTypes.BOOLEAN,
			createdAt: DataTypes.DATE,
		}),
		RulebookPiece: definePieceTable(
			sequelize,
			"rulebook_pieces",
			"rulebook_id",
		),
		RulebookChunk: sequelize.define("rulebook_chunks", {
			rulebookId: keyColumn(),
			position: keyColumn(DataTypes.INTEGER),
			page: DataTypes.INTEGER,
			heading: DataTypes.TEXT,
			text: DataTypes.TEXT,
			sentences: DataTypes.JSON,
			isAside: DataTypes.BOOLEAN,
		}),
		RulebookPageImage: sequelize.define("rulebook_page_images", {
			rulebookId: keyColumn(),
			page: keyColumn(DataTypes.INTEGER),
			webp: DataTypes.BLOB,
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
	RulesQuestion.belongsTo(Game, { as: "game", foreignKey: "gameId" });
	return models;
}
