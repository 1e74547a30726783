import { serverUrl } from "@/lib/server-url";
import { showToast } from "@lidlift/ui/lib/toast";

// Safari asks before it saves, and reads the file only once the person has answered.
const KEEP_FILE_MS = 60_000;

function download(name: string, href: string): void {
	Object.assign(document.createElement("a"), { href, download: name }).click();
	showToast(`Downloading ${name}`);
}

export async function handOverCsv(
	name: string,
	pieces: string[],
): Promise<void> {
	const url = URL.createObjectURL(new Blob(pieces, { type: "text/csv" }));
	download(name, url);
	setTimeout(() => URL.revokeObjectURL(url), KEEP_FILE_MS);
}

/** The browser streams it to disk itself, however many photos it holds. */
export async function handOverZip(name: string, path: string): Promise<void> {
	download(name, serverUrl + path);
}
