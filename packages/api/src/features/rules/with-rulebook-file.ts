import type { Database } from "@lidlift/db/database";
import { withTempFile } from "../../temp-files";
import { readPieces } from "../stored-files/file-pieces";

export function withRulebookFile<T>(
	db: Database,
	rulebookId: string,
	readFile: (path: string) => Promise<T>,
): Promise<T> {
	return withTempFile(
		readPieces(db.models.RulebookPiece, rulebookId),
		readFile,
	);
}
