import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { ApiError } from "@lidlift/core/http/api-error";
import { requireQuestionLeft } from "@lidlift/core/rules/quota";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import type {
	Quota,
	Rulebook,
	RulesQuestion,
} from "@lidlift/core/rules/schemas";
import { haptic } from "@lidlift/ui/lib/haptics";
import { api } from "@/lib/api";
import { useTextDraft } from "@/lib/text-drafts";
import { refreshRules } from "../rules-queries";

export interface Asking {
	draft: string;
	setDraft: (text: string) => void;
	send: () => void;
	/** The question whose answer is awaited. */
	awaited: string | undefined;
	last: RulesQuestion | undefined;
	error: Error | null;
}

// The server gives up on an answer well before this, and then doesn't count the question.
const TIMEOUT_MS = 90_000;

/** The draft stays in the box until it has been answered. */
export function useAsk(
	{ id: rulebookId, gameId }: Rulebook,
	quota: Quota,
): Asking {
	const [draft = "", setDraft] = useTextDraft(`question/${gameId}`);
	const leadsToPaywall = (error: unknown) =>
		error instanceof ApiError &&
		error.code === "quota_reached" &&
		quota.tier === "free";

	const { mutate, reset, isPending, variables, data, error } = useMutation({
		async mutationFn(question: string) {
			requireQuestionLeft(quota);
			return api
				.call(
					rulesRoutes.askQuestion,
					{ body: { gameId, rulebookId, question } },
					{ timeout: TIMEOUT_MS },
				)
				.finally(refreshRules);
		},
		onSuccess({ passages }, question) {
			if (passages.length === 0) return;
			setDraft((typed) => (typed?.trim() === question ? undefined : typed));
			haptic("success");
		},
	});

	function onError(refusal: Error) {
		if (!leadsToPaywall(refusal)) return;
		reset();
		router.push("/membership?feature=questions");
	}

	function send() {
		if (draft.trim() && !isPending) mutate(draft.trim(), { onError });
	}
	return {
		draft,
		setDraft,
		send,
		awaited: isPending ? variables : undefined,
		last: data,
		error,
	};
}
