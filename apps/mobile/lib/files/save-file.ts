import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { serverUrl } from "../server-url";
import { tokenStore } from "../session/token-store";
import { sanitizeFileName } from "./file-names";
import { fileTypes, type OutputFile } from "./file-types";

function getOutputDirectory(): Directory {
	return new Directory(Paths.cache, "shared-files");
}

/** The receiving app can read a shared file at any later time, so it is kept until the next save or sign-out. */
export function deleteSavedFiles(): void {
	const directory = getOutputDirectory();
	if (directory.exists) directory.delete();
}

function prepareOutputFile(name: string): File {
	deleteSavedFiles();
	const directory = getOutputDirectory();
	directory.create();
	return new File(directory, sanitizeFileName(name));
}

/** Writes `chunks` to a file and opens the share sheet. */
export async function saveTextFile(
	{ name, type }: OutputFile,
	chunks: string[],
): Promise<void> {
	const file = prepareOutputFile(name);
	file.create();
	file.write(chunks.join(""));
	await shareAsync(file.uri, fileTypes[type]);
}

/** Opens the share sheet for the temporary file at `uri`, which is then no longer valid. */
export async function saveTemporaryFile(
	{ name, type }: OutputFile,
	uri: string,
): Promise<void> {
	const file = prepareOutputFile(name);
	await new File(uri).move(file);
	await shareAsync(file.uri, fileTypes[type]);
}

/** Downloads `apiPath` to a file and opens the share sheet. */
export async function saveRemoteFile(
	{ name, type }: OutputFile,
	apiPath: string,
): Promise<void> {
	const file = await File.downloadFileAsync(
		serverUrl + apiPath,
		prepareOutputFile(name),
		{ headers: { Authorization: `Bearer ${await tokenStore?.read()}` } },
	);
	await shareAsync(file.uri, fileTypes[type]);
}
