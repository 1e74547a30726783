import {
	useEffect,
	useEffectEvent,
	useRef,
	useState,
	type ReactNode,
} from "react";
import { AppState, View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { Game } from "@lidlift/core/games/schemas";
import { limits } from "@lidlift/core/limits";
import { Card } from "@lidlift/ui/card";
import { Icon } from "@lidlift/ui/icon";
import { Input } from "@lidlift/ui/input";
import { Text } from "@lidlift/ui/text";
import { useTextDraft } from "@/lib/text-drafts";
import { usePersonal } from "./use-personal";

const TYPING_PAUSE_MS = 700;
const COUNT_FROM = limits.privateNoteLength * 0.9;

/** Saves by itself: at a pause in typing, and on leaving the field, the screen or the app. */
export function PrivateNote({ game }: { game: Game }): ReactNode {
	const [{ privateNote }, change] = usePersonal(game);
	const [draft, setDraft] = useTextDraft(
		`private-note/${game.id}`,
		privateNote,
	);
	const [saved, setSaved] = useState(false);
	const text = draft ?? privateNote;
	// A pull can change `privateNote` while the draft hides it.
	const baseNote = useRef(privateNote);
	useEffect(() => {
		if (draft === undefined) baseNote.current = privateNote;
	}, [draft, privateNote]);

	async function save() {
		if (
			draft === undefined ||
			!(await change({ privateNote: draft }, baseNote.current))
		)
			return;
		baseNote.current = draft;
		setDraft((latest) => (latest === draft ? undefined : latest));
		setSaved(true);
	}
	const saveDraft = useEffectEvent(save);

	useEffect(() => {
		if (draft === undefined) return;
		const timer = setTimeout(() => saveDraft(), TYPING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [draft]);

	useEffect(() => {
		const leaving = AppState.addEventListener("change", () => saveDraft());
		return () => {
			leaving.remove();
			void saveDraft();
		};
	}, []);

	return (
		<Card className="gap-0 p-0">
			<View className="flex-row items-center gap-1.5 px-3 pt-3">
				<Icon name="lock" tone="muted" size={13} />
				<Text variant="label" className="flex-1">
					Private note
				</Text>
				{text.length > COUNT_FROM && (
					<Text variant="label" tone="win">
						{formatCount(limits.privateNoteLength - text.length)} left
					</Text>
				)}
				{saved && draft === undefined && <Text variant="label">Saved</Text>}
			</View>
			<Input
				multiline
				aria-label="Private note"
				placeholder="House rules, missing pieces, how to teach it. Only you see this."
				maxLength={limits.privateNoteLength}
				textAlignVertical="top"
				value={text}
				onChangeText={setDraft}
				onBlur={save}
				className="min-h-16 px-3 pb-3 pt-1.5 leading-[22px]"
			/>
		</Card>
	);
}
