import type { ReactNode } from "react";
import { Platform } from "react-native";
import { goBack } from "../lib/go-back";
import { useDocumentTitle } from "../lib/use-document-title";
import { Screen } from "./screen";
import { Sheet } from "./sheet";

/**
 * Stack options for a route that renders `SheetScreen`. On phones it is a card that slides up:
 * iOS presents every screen pushed after a modal as a modal too, which would cover the toasts.
 */
export const sheetScreenOptions =
	Platform.OS === "web"
		? ({
				presentation: "transparentModal",
				animation: "none",
				contentStyle: { backgroundColor: "transparent" },
			} as const)
		: ({
				animation: "slide_from_bottom",
				animationDuration: 250,
				gestureDirection: "vertical",
			} as const);

interface SheetScreenProps {
	title: string;
	children: ReactNode;
}

/** A full-height sheet that is a route of its own. */
export function SheetScreen({ title, children }: SheetScreenProps): ReactNode {
	useDocumentTitle(title);
	if (Platform.OS === "web") {
		return (
			<Sheet open tall title={title} onClose={() => goBack()}>
				{children}
			</Sheet>
		);
	}
	return (
		<Screen nav="close" width="narrow" title={title} refreshable={false}>
			{children}
		</Screen>
	);
}
