import { Paths } from "expo-file-system";

/** Where Expo's camera, pickers, image manipulator and upload task leave their copies. */
const DIRECTORY_NAMES = [
	"Camera",
	"DocumentPicker",
	"ImageManipulator",
	"ImagePicker",
	"uploads",
];

// On iOS the image picker can also write to the cache's root, under a UUID.
const UUID_FILE_NAME = /^[0-9a-f-]{36}\.\w+$/i;

export function deletePickedFiles(): void {
	for (const entry of Paths.cache.list()) {
		if (DIRECTORY_NAMES.includes(entry.name) || UUID_FILE_NAME.test(entry.name))
			entry.delete();
	}
}
