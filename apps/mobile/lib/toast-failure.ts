import { errorMessage } from "@lidlift/ui/lib/error-message";
import { showToast } from "@lidlift/ui/lib/toast";

export function showErrorToast(error: unknown): void {
	showToast(errorMessage(error), { tone: "danger" });
}

/** For work that has no form to show its error in. Resolves to whether it succeeded. */
export async function toastFailure(work: Promise<unknown>): Promise<boolean> {
	try {
		await work;
		return true;
	} catch (error) {
		showErrorToast(error);
		return false;
	}
}
