import { CanceledError } from "axios";
import { Directory, File, UploadType } from "expo-file-system";
import { Platform } from "react-native";
import type { DiskUploader } from "@lidlift/sync/api-client";
import { newId } from "../library/new-id";
import { encodeFileName } from "./file-names";

const uploadWithNativeTask: DiskUploader = async (config, file, fields) => {
	// The task sends the name on disk, and the picker names its copy with a UUID.
	const pickedFile = new File(file.uri);
	const directory = new Directory(pickedFile.parentDirectory, newId());
	const namedFile = new File(directory, encodeFileName(file.name));
	directory.create();
	// The task sets it, with its multipart boundary.
	config.headers.delete("Content-Type");
	try {
		await pickedFile.move(namedFile);
		const { status, headers, body } = await namedFile.upload(
			`${config.baseURL}${config.url}`,
			{
				httpMethod: config.method === "put" ? "PUT" : "POST",
				uploadType: UploadType.MULTIPART,
				fieldName: "file",
				mimeType: file.type,
				parameters: fields,
				headers: config.headers.toJSON(true) as Record<string, string>,
				// A background session would wait for a connection instead of failing.
				sessionType: "foreground",
				signal: config.signal as AbortSignal | undefined,
				onProgress: ({ bytesSent, totalBytes }) =>
					config.onUploadProgress?.({
						loaded: bytesSent,
						bytes: bytesSent,
						progress: totalBytes > 0 ? bytesSent / totalBytes : undefined,
						lengthComputable: totalBytes > 0,
					}),
			},
		);
		return { status, statusText: "", headers, data: body, config };
	} catch (error) {
		throw config.signal?.aborted ? new CanceledError() : error;
	} finally {
		if (directory.exists) directory.delete();
	}
};

/**
 * Streams a picked file, then deletes it. On iOS, React Native's FormData reads the whole file into memory.
 * On Android it streams already, and has none of the native task's 60 s read timeout.
 */
export const uploadFromDisk: DiskUploader | undefined =
	Platform.OS === "ios" ? uploadWithNativeTask : undefined;
