import { serverUrl } from "@/lib/server-url";
import { tokenStore } from "@/lib/session/token-store";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The app that a file is shared with may read it later, so it stays until the next export replaces it. */
function freshFile(name: string): File {
	const folder = new Directory(Paths.cache, "export");
	if (folder.exists) folder.delete();
	folder.create();
	return new File(folder, name);
}

export async function handOverCsv(
	name: string,
	pieces: string[],
): Promise<void> {
	const file = freshFile(name);
	file.create();
	file.write(pieces.join(""));
	await shareAsync(file.uri, {
		mimeType: "text/csv",
		UTI: "public.comma-separated-values-text",
	});
}

export async function handOverZip(name: string, path: string): Promise<void> {
	const file = await File.downloadFileAsync(serverUrl + path, freshFile(name), {
		headers: { Authorization: `Bearer ${await tokenStore?.read()}` },
	});
	await shareAsync(file.uri, {
		mimeType: "application/zip",
		UTI: "public.zip-archive",
	});
}
