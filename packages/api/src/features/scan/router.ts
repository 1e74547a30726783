import { scanRoutes } from "@lidlift/core/scan/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { requireFile } from "../../http/read-body";
import { findBarcode } from "../catalog/barcodes/find-barcode";
import { linkBarcode } from "../catalog/barcodes/link-barcode";
import { scanBox } from "./box/scan-box";

export const scanRouter: Endpoint[] = [
	handle(scanRoutes.findBarcode, ({ db, viewer, params }) =>
		findBarcode(db, viewer.id, params.code),
	),
	handle(scanRoutes.linkBarcode, ({ context, viewer, params, body }) =>
		linkBarcode(context, viewer.id, params.code, body.gameId),
	),
	handle(scanRoutes.scanBox, ({ context, viewer, file }) =>
		scanBox(context, viewer, requireFile(file).path),
	),
];
