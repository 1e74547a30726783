import {
	useMutation,
	useQueryClient,
	type UseMutationResult,
} from "@tanstack/react-query";
import { haptic } from "@lidlift/ui/lib/haptics";
import { showToast } from "@lidlift/ui/lib/toast";
import { usePull } from "@/lib/library/use-pull";
import { FRIEND_LIST_KEY } from "./friend-queries";

/** Runs a request that changes a friendship or an offer. `mutationFn` resolves to the toast's message. */
export function useFriendMutation<Variables = void>(
	mutationFn: (variables: Variables) => Promise<string>,
): UseMutationResult<string, Error, Variables> {
	const queryClient = useQueryClient();
	const pull = usePull();
	return useMutation({
		mutationFn,
		onSuccess(message) {
			haptic();
			showToast(message);
		},
		onError: ({ message }) => showToast(message, { tone: "danger" }),
		// Also after an error, which usually means that the other person changed the state first.
		onSettled() {
			void pull();
			return queryClient.invalidateQueries({ queryKey: FRIEND_LIST_KEY });
		},
	});
}
