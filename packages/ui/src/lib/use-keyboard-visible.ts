import { Keyboard } from "react-native";
import { createStore, useStore } from "./store";

const visibilityStore = createStore(false);
Keyboard.addListener("keyboardDidShow", () => visibilityStore.set(true));
Keyboard.addListener("keyboardDidHide", () => visibilityStore.set(false));

/** Always false in a browser. */
export function useKeyboardVisible(): boolean {
	return useStore(visibilityStore);
}
