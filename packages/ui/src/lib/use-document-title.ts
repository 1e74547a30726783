import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { Platform } from "react-native";

export function useDocumentTitle(title: string): void {
	useFocusEffect(
		useCallback(() => {
			if (Platform.OS === "web") document.title = `${title} · Lidlift`;
		}, [title]),
	);
}
