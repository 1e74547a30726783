import { scanRoutes } from "@lidlift/core/routes/scans";
import { handle, type Endpoint } from "../http/endpoint";
import { requireFile } from "../http/read-body";
import { findBarcode } from "../services/barcodes/find-barcode";
import { linkBarcode } from "../services/barcodes/link-barcode";
import { scanBox } from "../services/box-scan/scan-box";

export const scanRouter: Endpoint[] = [
	handle(scanRoutes.findBarcode, ({ db, viewer, params }) =>
		findBarcode(db, viewer.id, params.code),
	),
	handle(scanRoutes.linkBarcode, ({ db, viewer, params, body }) =>
		linkBarcode(db, viewer.id, params.code, body.gameId),
	),
	handle(scanRoutes.scanBox, ({ context, viewer, file }) =>
		scanBox(context, viewer, requireFile(file).path),
	),
];
