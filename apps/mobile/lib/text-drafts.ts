import AsyncStorage from "@react-native-async-storage/async-storage";
import {
	useEffect,
	useEffectEvent,
	useState,
	type Dispatch,
	type SetStateAction,
} from "react";
import { z } from "zod";
import { useSession } from "./session";
import { readStoredJson, writeStoredJson } from "./stored-json";

const storedDraftSchema = z.object({ text: z.string(), savedText: z.string() });

type Draft = string | undefined;

function getKeyPrefix(profileId: string): string {
	return `text-draft/${profileId}/`;
}

export async function deleteTextDrafts(profileId: string): Promise<void> {
	const keys = await AsyncStorage.getAllKeys();
	const draftKeys = keys.filter((key) =>
		key.startsWith(getKeyPrefix(profileId)),
	);
	await Promise.all(draftKeys.map((key) => AsyncStorage.removeItem(key)));
}

/**
 * State for a field's unsaved text that survives leaving the screen, a reload and a restart.
 * `undefined` means no draft. `name` must not change while the component is mounted.
 * A stored draft is dropped if `savedText` has changed since, so it cannot overwrite a newer edit.
 */
export function useTextDraft(
	name: string,
	savedText = "",
): [Draft, Dispatch<SetStateAction<Draft>>] {
	const key = getKeyPrefix(useSession().profile.id) + name;
	const [draft, setDraft] = useState<Draft>();
	const [isRestored, setIsRestored] = useState(false);

	const restoreDraft = useEffectEvent(
		(stored: z.infer<typeof storedDraftSchema> | undefined) => {
			if (stored?.savedText === savedText)
				setDraft((typed) => typed ?? stored.text);
			setIsRestored(true);
		},
	);
	useEffect(() => {
		void readStoredJson(key, storedDraftSchema).then((stored) =>
			restoreDraft(stored),
		);
	}, [key]);

	// Not `useDeviceValue`: a reload aborts its IndexedDB write, while localStorage is synchronous.
	useEffect(() => {
		if (draft !== undefined) writeStoredJson(key, { text: draft, savedText });
		else if (isRestored) writeStoredJson(key, undefined);
	}, [key, draft, savedText, isRestored]);

	return [draft, setDraft];
}
