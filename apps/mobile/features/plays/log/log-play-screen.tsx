import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditPlay } from "./edit-play";
import { parseLogPlayPreset, type LogPlayParams } from "./log-play-href";
import { NewPlay } from "./new-play";

export function LogPlayScreen(): ReactNode {
	const { playId, round, draftId, ...presetParams } = useLocalSearchParams<
		LogPlayParams & { playId?: string; round?: string; draftId?: string }
	>();
	return playId ? (
		<EditPlay key={playId} playId={playId} isNewRound={round === "new"} />
	) : (
		<NewPlay draftId={draftId} preset={parseLogPlayPreset(presetParams)} />
	);
}
