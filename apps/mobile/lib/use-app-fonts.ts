import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { Geist_700Bold } from "@expo-google-fonts/geist/700Bold";
import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { JetBrainsMono_600SemiBold } from "@expo-google-fonts/jetbrains-mono/600SemiBold";
import { FontDisplay, useFonts } from "expo-font";
import { Platform } from "react-native";
import { glyphFonts } from "@lidlift/ui/icon";

const files = {
	Geist_400Regular,
	Geist_500Medium,
	Geist_600SemiBold,
	Geist_700Bold,
	JetBrainsMono_400Regular,
	JetBrainsMono_600SemiBold,
	...glyphFonts,
};

const fonts = Object.fromEntries(
	Object.entries(files).map(([family, uri]) => [
		family,
		{ uri, display: FontDisplay.SWAP },
	]),
);

/** True once text can be drawn. A browser swaps fonts in as they come, so it need not wait. */
export function useAppFonts(): boolean {
	const [loaded, error] = useFonts(fonts);
	return loaded || error !== null || Platform.OS === "web";
}
