import { z } from "zod";
import { invalid } from "../http/api-error";
import type { PublicProfile } from "../profile/schemas";
import {
	exportedData,
	FORMAT_NAME,
	FORMAT_VERSION,
	type ExportedData,
	type ExportedGame,
	type ExportedPlay,
} from "./format";

const envelope = z.object({
	format: z.literal(FORMAT_NAME),
	version: z.number(),
});

/** The file in pieces, with a game or play on each line. */
export async function* exportJson(
	{ handle, displayName }: PublicProfile,
	games: readonly ExportedGame[],
	playPages: AsyncIterable<readonly ExportedPlay[]>,
): AsyncGenerator<string> {
	const lines = (records: readonly object[]): string =>
		records.map((record) => `\n${JSON.stringify(record)}`).join(",");
	const head = {
		format: FORMAT_NAME,
		version: FORMAT_VERSION,
		exportedAt: new Date(),
		profile: { handle, displayName },
	};
	yield `${JSON.stringify(head).slice(0, -1)},\n"games":[${lines(games)}\n],\n"plays":[`;
	let separator = "";
	for await (const plays of playPages) {
		if (plays.length === 0) continue;
		yield separator + lines(plays);
		separator = ",";
	}
	yield "\n]}\n";
}

/** Undefined unless the JSON is our own export. */
export function readExportedJson(json: unknown): ExportedData | undefined {
	const version = envelope.safeParse(json).data?.version;
	if (version === undefined) return undefined;
	if (version > FORMAT_VERSION)
		throw invalid(
			"This export was made by a newer Lidlift than this server runs",
		);
	const { data, error } = exportedData.safeParse(json);
	if (error)
		throw invalid(
			`This Lidlift export is damaged at ${error.issues[0]?.path.join(".")}`,
		);
	return data;
}
