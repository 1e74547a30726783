import { DataTypes, type ModelStatic, type Sequelize } from "sequelize";
import type {
	Correction,
	CorrectionDescription,
} from "@lidlift/core/imports/correction-schemas";
import type {
	ImportJob,
	ImportSource,
} from "@lidlift/core/imports/job-schemas";
import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import { definePieceTable, type PieceTable } from "./file-pieces";
import type { GameRow } from "./game";
import type { PlayRow } from "./play";
import { idColumn, keyColumn, type Instance, type Table } from "./table";

type Derived =
	| "added"
	| "unmatched"
	| "unmatchedGames"
	| "unmatchedCount"
	| "canRetry"
	| "preview"
	| "correctionCount";

export interface ImportJobRow extends Omit<ImportJob, Derived | "createdAt"> {
	uploadId: string | null;
	mapping: MappingChoices | null;
	isPreview: boolean;
	attempt: number;
	createdAt: Date;
}

export interface ImportUploadRow {
	id: string;
	profileId: string;
	name: string;
	source: ImportSource;
	sizeMb: number;
	createdAt: Date;
}

interface ImportedGameRow {
	gameId: string;
	jobId: string;
	reason: string | null;
}

interface ImportedPlayRow {
	profileId: string;
	sourceKey: string;
	playId: string;
	jobId: string | null;
	made: boolean;
	photoId: string | null;
}

export interface ImportCorrectionRow extends Pick<Correction, "id" | "state"> {
	jobId: string;
	position: string;
	collection: string;
	recordKey: string;
	playId: string | null;
	description: CorrectionDescription;
	fields: object;
	sourceKey: string | null;
}

export interface ImportModels {
	ImportCorrection: Table<ImportCorrectionRow>;
	ImportJob: Table<ImportJobRow, "profileId" | "source" | "name">;
	ImportUpload: Table<ImportUploadRow, "profileId" | "source" | "name">;
	ImportUploadPiece: PieceTable;
	ImportedGame: ModelStatic<
		Instance<ImportedGameRow, "gameId" | "jobId"> & { game: GameRow }
	>;
	ImportedPlay: ModelStatic<
		Instance<ImportedPlayRow, "profileId" | "sourceKey" | "playId" | "made"> & {
			play: PlayRow;
		}
	>;
	ImportedRulesRecord: Table<{ id: string; jobId: string }>;
	ErasedPlayKey: Table<
		Pick<ImportedPlayRow, "profileId" | "sourceKey" | "jobId">
	>;
	FilledPlay: Table<{ playId: string; jobId: string; before: object }>;
}

export function defineImportModels(sequelize: Sequelize): ImportModels {
	const models: ImportModels = {
		ImportJob: sequelize.define("import_jobs", {
			id: idColumn(),
			profileId: DataTypes.UUID,
			source: DataTypes.TEXT,
			name: DataTypes.TEXT,
			uploadId: DataTypes.UUID,
			mapping: DataTypes.JSON,
			state: DataTypes.TEXT,
			isPreview: DataTypes.BOOLEAN,
			attempt: DataTypes.INTEGER,
			steps: DataTypes.JSON,
			counts: DataTypes.JSON,
			skipped: DataTypes.INTEGER,
			skips: DataTypes.JSON,
			remarks: DataTypes.JSON,
			code: DataTypes.TEXT,
			message: DataTypes.TEXT,
			createdAt: DataTypes.DATE,
		}),
		ImportUpload: sequelize.define("import_uploads", {
			id: idColumn(),
			profileId: DataTypes.UUID,
			name: DataTypes.TEXT,
			source: DataTypes.TEXT,
			sizeMb: DataTypes.INTEGER,
			createdAt: DataTypes.DATE,
		}),
		ImportUploadPiece: definePieceTable(
			sequelize,
			"import_upload_pieces",
			"upload_id",
		),
		ImportedGame: sequelize.define("imported_games", {
			gameId: keyColumn(),
			jobId: DataTypes.UUID,
			reason: DataTypes.TEXT,
		}),
		ImportedPlay: sequelize.define("imported_plays", {
			sourceKey: keyColumn(DataTypes.TEXT),
			profileId: keyColumn(),
			playId: DataTypes.UUID,
			jobId: DataTypes.UUID,
			made: DataTypes.BOOLEAN,
			photoId: DataTypes.UUID,
		}),
		ImportedRulesRecord: sequelize.define("imported_rules_records", {
			id: keyColumn(),
			jobId: DataTypes.UUID,
		}),
		ErasedPlayKey: sequelize.define("erased_play_keys", {
			profileId: keyColumn(),
			sourceKey: keyColumn(DataTypes.TEXT),
			jobId: DataTypes.UUID,
		}),
		ImportCorrection: sequelize.define("import_corrections", {
			jobId: keyColumn(),
			id: keyColumn(),
			position: DataTypes.BIGINT,
			collection: DataTypes.TEXT,
			recordKey: DataTypes.UUID,
			playId: DataTypes.UUID,
			state: DataTypes.TEXT,
			description: DataTypes.JSONB,
			fields: DataTypes.JSONB,
			sourceKey: DataTypes.TEXT,
		}),
		FilledPlay: sequelize.define("filled_plays", {
			playId: keyColumn(),
			jobId: keyColumn(),
			before: DataTypes.JSONB,
		}),
	};
	const { ImportJob, ImportUpload, ImportedGame, ImportedPlay, FilledPlay } =
		models;
	const Game = sequelize.model("games");
	const Play = sequelize.model("plays");
	ImportUpload.hasOne(ImportJob, { as: "job", foreignKey: "uploadId" });
	ImportedGame.belongsTo(Game, { as: "game", foreignKey: "gameId" });
	ImportedPlay.belongsTo(Play, { as: "play", foreignKey: "playId" });
	FilledPlay.belongsTo(ImportJob, { as: "job", foreignKey: "jobId" });
	return models;
}
