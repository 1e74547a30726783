import { scanRoutes } from "@lidlift/core/scan/routes";
import type { ApiClient } from "@lidlift/sync/api-client";

// Tests use only the GS1 prefixes 2 and 04. They are reserved for in-store use, so no retail game has such a code.
export const EAN_13 = "2000000000008";
export const UPC_A = "400000000008";

export function findBarcode(person: ApiClient, code = EAN_13) {
	return person.call(scanRoutes.findBarcode, { params: { code } });
}

export function linkBarcode(
	person: ApiClient,
	game: { id: string },
	code = EAN_13,
) {
	return person.call(scanRoutes.linkBarcode, {
		params: { code },
		body: { gameId: game.id },
	});
}
