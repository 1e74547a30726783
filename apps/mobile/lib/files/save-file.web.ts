import { showToast } from "@lidlift/ui/lib/toast";
import { serverUrl } from "../server-url";
import { fileTypes, type OutputFile } from "./file-types";

// Safari prompts before a download, and reads the object URL only after the user confirms.
const OBJECT_URL_LIFETIME_MS = 60_000;

function startDownload(name: string, href: string): void {
	Object.assign(document.createElement("a"), { href, download: name }).click();
	showToast(`Downloading ${name}`);
}

/** The browser owns downloaded files, so the app has none to delete. */
export function deleteSavedFiles(): void {}

export async function saveTextFile(
	{ name, type }: OutputFile,
	chunks: string[],
): Promise<void> {
	const blob = new Blob(chunks, { type: fileTypes[type].mimeType });
	await saveTemporaryFile({ name, type }, URL.createObjectURL(blob));
}

/** Downloads `objectUrl`, and revokes it afterwards. */
export async function saveTemporaryFile(
	{ name }: OutputFile,
	objectUrl: string,
): Promise<void> {
	startDownload(name, objectUrl);
	setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
}

/** The browser streams the response to disk, so the file size is not limited by memory. */
export async function saveRemoteFile(
	{ name }: OutputFile,
	apiPath: string,
): Promise<void> {
	startDownload(name, serverUrl + apiPath);
}
