import { importRoutes } from "@lidlift/core/imports/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { requireFile } from "../../http/read-body";
import { decideCorrections } from "./corrections/decide-corrections";
import { listCorrections } from "./corrections/list-corrections";
import { previewUpload, receiveUpload } from "./files/preview-upload";
import { listImports, readImport } from "./jobs/read-imports";
import { retryImport, startImport } from "./jobs/start-import";
import { undoImport } from "./undo/undo-import";

export const importRouter: Endpoint[] = [
	handle(importRoutes.uploadImportFile, ({ context, viewer, file }) =>
		receiveUpload(context, viewer, requireFile(file)),
	),
	handle(importRoutes.previewImport, ({ context, viewer, params, body }) =>
		previewUpload(context, viewer, params.id, body.mapping),
	),
	handle(importRoutes.startImport, ({ context, viewer, body, file }) =>
		startImport(context, viewer, body, file),
	),
	handle(importRoutes.listImports, async ({ context, db, viewer }) => ({
		imports: await listImports(db, viewer.id),
		bggConnected: Boolean(context.settings.BGG_API_TOKEN),
	})),
	handle(importRoutes.getImport, ({ db, viewer, params }) =>
		readImport(db, viewer.id, params.id),
	),
	handle(importRoutes.listCorrections, ({ db, viewer, params, query }) =>
		listCorrections(db, viewer.id, params.id, query.cursor),
	),
	handle(importRoutes.decideCorrections, ({ db, viewer, params, body }) =>
		decideCorrections(db, viewer.id, params.id, body),
	),
	handle(importRoutes.retryImport, ({ context, viewer, params }) =>
		retryImport(context, viewer.id, params.id),
	),
	handle(importRoutes.undoImport, ({ db, viewer, params }) =>
		undoImport(db, viewer.id, params.id),
	),
];
