import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

/** Presses Android's Back button. */
export function pressBack() {
	act(() => DeviceEventEmitter.emit("hardwareBackPress"));
}
