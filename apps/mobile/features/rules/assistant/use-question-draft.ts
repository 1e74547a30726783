import { useEffect, useState, type Dispatch, type SetStateAction } from "react";
import { queryClient } from "@/lib/query-client";

function getDraftKey(gameId: string): string[] {
	return ["question-draft", gameId];
}

/** State that is mirrored in the query cache, so that it survives a back gesture and is cleared at sign-out. */
export function useQuestionDraft(
	gameId: string,
): [string, Dispatch<SetStateAction<string>>] {
	const [draft, setDraft] = useState(
		() => queryClient.getQueryData<string>(getDraftKey(gameId)) ?? "",
	);
	useEffect(() => {
		queryClient.setQueryData(getDraftKey(gameId), draft);
	}, [gameId, draft]);
	return [draft, setDraft];
}
