import { scanRoutes } from "@lidlift/core/routes/scans";
import { handle, type Endpoint } from "../http/endpoint";
import { findBarcode } from "../services/barcodes/find-barcode";
import { linkBarcode } from "../services/barcodes/link-barcode";

export const scanRouter: Endpoint[] = [
	handle(scanRoutes.findBarcode, ({ db, viewer, params }) =>
		findBarcode(db, viewer.id, params.code),
	),
	handle(scanRoutes.linkBarcode, ({ db, viewer, params, body }) =>
		linkBarcode(db, viewer.id, params.code, body.gameId),
	),
];
