import { DataTypes, type Sequelize } from "sequelize";
import type {
	ImportJob,
	ImportSource,
} from "@lidlift/core/imports/job-schemas";
import type { Mapping } from "@lidlift/core/imports/mapping-schemas";
import { idColumn, type Table } from "./table";

type Derived =
	"added" | "unmatched" | "unmatchedGames" | "unmatchedCount" | "canRetry";

export interface ImportJobRow extends Omit<ImportJob, Derived | "createdAt"> {
	uploadId: string | null;
	mapping: Mapping | null;
	attempt: number;
	createdAt: Date;
}

export interface ImportUploadRow {
	id: string;
	profileId: string;
	name: string;
	source: ImportSource;
	createdAt: Date;
}

export interface ImportModels {
	ImportJob: Table<ImportJobRow, "profileId" | "source" | "name">;
	ImportUpload: Table<ImportUploadRow, "profileId" | "source" | "name">;
}

export function defineImportModels(sequelize: Sequelize): ImportModels {
	return {
		ImportJob: sequelize.define("import_jobs", {
			id: idColumn(),
			profileId: DataTypes.UUID,
			source: DataTypes.TEXT,
			name: DataTypes.TEXT,
			uploadId: DataTypes.UUID,
			mapping: DataTypes.JSON,
			state: DataTypes.TEXT,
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
			createdAt: DataTypes.DATE,
		}),
	};
}
