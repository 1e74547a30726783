import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { haptic } from "@lidlift/ui/lib/haptics";
import { showToast } from "@lidlift/ui/lib/toast";
import { usePull } from "@/lib/library/use-pull";

/** Asks the server for a change, and says `done` once the device's copy shows it. */
export function useHouseholdChange(
	change: () => Promise<unknown>,
	done: string,
	onDone?: () => void,
): UseMutationResult<void, Error, void> {
	const pull = usePull();
	return useMutation({
		async mutationFn() {
			// Waiting edits go first, to the shelf that they were meant for.
			await pull();
			await change();
			await pull();
		},
		onSuccess() {
			onDone?.();
			haptic("success");
			showToast(done);
		},
	});
}
