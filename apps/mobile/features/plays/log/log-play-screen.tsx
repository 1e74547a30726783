import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditPlay } from "./edit-play";
import { NewPlay } from "./new-play";

export function LogPlayScreen(): ReactNode {
	const { playId, round, gameId, friends, guests } = useLocalSearchParams<{
		playId?: string;
		round?: string;
		gameId?: string;
		friends?: string;
		guests?: string;
	}>();
	return playId ? (
		<EditPlay key={playId} playId={playId} isNewRound={round === "new"} />
	) : (
		<NewPlay gameId={gameId} invited={{ friends, guests }} />
	);
}
