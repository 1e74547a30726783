import { useRef, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDocumentTitle } from "@lidlift/ui/lib/use-document-title";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Mark } from "@lidlift/ui/mark";
import { Text } from "@lidlift/ui/text";
import { useHideSplash } from "@/lib/use-hide-splash";
import { CoverWall } from "./cover-wall";

interface EntranceProps {
	pageTitle: string;
	heading: string;
	message: string;
	children: ReactNode;
}

/** The frame of the screens that come before the shelf. */
export function Entrance({
	pageTitle,
	heading,
	message,
	children,
}: EntranceProps): ReactNode {
	useDocumentTitle(pageTitle);
	useHideSplash();
	const wide = useWide();
	const insets = useSafeAreaInsets();
	const scroller = useRef<ScrollView>(null);

	return (
		<View
			role="main"
			className="flex-1 flex-row bg-background"
			style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
		>
			<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
				<ScrollView
					ref={scroller}
					// The form is last, so this keeps its button above the keyboard.
					onLayout={() =>
						Keyboard.isVisible() && scroller.current?.scrollToEnd()
					}
					keyboardShouldPersistTaps="handled"
					contentContainerClassName={
						wide ? "grow items-center justify-center" : "items-center"
					}
				>
					<View className="w-full max-w-[420px] gap-6 px-4 py-6">
						<Mark named />
						{!wide && <CoverWall rows={2} columns={4} />}
						<View className="gap-2">
							<Text variant="title" level={1}>
								{heading}
							</Text>
							<Text tone="muted">{message}</Text>
						</View>
						<View className="gap-4">{children}</View>
					</View>
				</ScrollView>
			</KeyboardAvoidingView>
			{wide && (
				<View className="flex-1 justify-center overflow-hidden border-l border-line bg-card px-2">
					<CoverWall rows={10} columns={4} />
				</View>
			)}
		</View>
	);
}
