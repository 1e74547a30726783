import { getDocumentAsync } from "expo-document-picker";
import { tooLarge } from "@lidlift/core/http/too-large";
import type { Upload } from "@lidlift/sync/api-client";

/** Resolves to null when the person cancels. A file over the limit is refused before any of it is sent. */
export async function pickFile(
	type: string | string[],
	{ label, maxBytes }: { label: string; maxBytes: number },
): Promise<{ name: string; file: Upload } | null> {
	const [asset] =
		(await getDocumentAsync({ type, base64: false })).assets ?? [];
	if (!asset) return null;
	const { name, uri, size = 0, mimeType = "application/octet-stream" } = asset;
	if (size > maxBytes) throw tooLarge(label, maxBytes);
	return { name, file: asset.file ?? { uri, name, type: mimeType } };
}
