import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { showToast } from "@lidlift/ui/lib/toast";

/** `what` begins the toast, as in "Link". */
export async function copyText(text: string, what: string): Promise<void> {
	if (await setStringAsync(text)) showToast(`${what} copied`);
	else showToast(`${what} couldn't be copied`, { tone: "danger" });
}

/** Opens the system's share sheet, or copies the text in a browser that has none. */
export async function shareText(text: string, what: string): Promise<void> {
	try {
		await Share.share({ message: text });
	} catch (error) {
		if ((error as Error).name !== "AbortError") await copyText(text, what);
	}
}
