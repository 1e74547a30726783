import { AccessibilityInfo } from "react-native";
import { createStore, useStore } from "./store";

const reduced = createStore(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reduced.set);
AccessibilityInfo.addEventListener("reduceMotionChanged", reduced.set);

export function useReducedMotion(): boolean {
	return useStore(reduced);
}
