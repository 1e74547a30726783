import { AccessibilityInfo } from "react-native";
import { createStore } from "./store";

interface ToastOptions {
	tone?: "accent" | "win" | "danger";
	/** Adds an Undo button. */
	onUndo?: () => void;
	/** Adds any other button. */
	action?: { label: string; onPress: () => void };
}

type Toast = { message: string } & Omit<ToastOptions, "onUndo">;

const READ_MS = 4000;
const DECIDE_MS = 10_000;

export const currentToast = createStore<Toast | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
	clearTimeout(timer);
	currentToast.set(null);
}

export function showToast(
	message: string,
	{ tone, onUndo, action }: ToastOptions = {},
): void {
	const button = onUndo ? { label: "Undo", onPress: onUndo } : action;
	clearTimeout(timer);
	timer = setTimeout(
		dismissToast,
		button || tone === "danger" ? DECIDE_MS : READ_MS,
	);
	currentToast.set({ message, tone, action: button });
	AccessibilityInfo.announceForAccessibility(message);
}
