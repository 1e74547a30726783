import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Animated, KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cn } from "../lib/cn";
import { acceptPress } from "../lib/double-tap";
import { useDragToDismiss } from "../lib/use-drag-to-dismiss";
import { useWide } from "../lib/use-wide";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { RefreshContext } from "./pull-to-refresh";
import { Rise } from "./rise";
import { ScrollArea } from "./scroll-area";
import { Text } from "./text";
import { ToastHost } from "./toast-host";

interface SheetProps {
	open: boolean;
	title: string;
	onClose: () => void;
	/** Takes a fixed, large height and doesn't scroll: for a child that is a list. */
	tall?: boolean;
	/** A row that stays at the bottom, above the keyboard. */
	footer?: ReactNode;
	/** See `Overlay`. */
	isMenu?: boolean;
	children?: ReactNode;
}

/** Leaves room above a sheet for a toast. */
const HEADROOM = 72;

function SheetContent({
	title,
	onClose,
	tall,
	footer,
	children,
}: SheetProps): ReactNode {
	const wide = useWide();
	const insets = useSafeAreaInsets();
	const { translateY, dragHandlers } = useDragToDismiss(onClose);

	return (
		<>
			<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
				<View
					className={cn(
						"flex-1 items-center",
						wide ? "justify-center" : "justify-end",
					)}
					style={{
						paddingTop: insets.top + HEADROOM,
						paddingBottom: wide ? HEADROOM : 0,
					}}
				>
					<View
						className="absolute inset-0 bg-black/60"
						onStartShouldSetResponder={() => true}
						onResponderRelease={(event) => {
							// Otherwise a browser follows the touch with a click on what lay beneath.
							event.preventDefault();
							if (acceptPress(event)) onClose();
						}}
					/>
					<Rise
						distance={wide ? 12 : 64}
						style={{
							width: "100%",
							maxWidth: wide ? 520 : 640,
							maxHeight: wide ? 720 : undefined,
							flexShrink: 1,
							flexGrow: tall ? 1 : 0,
						}}
					>
						<Animated.View
							style={{
								flexGrow: 1,
								flexShrink: 1,
								transform: [{ translateY }],
							}}
						>
							<View
								onAccessibilityEscape={onClose}
								className={cn(
									"border-line bg-card",
									tall ? "flex-1" : "shrink",
									wide ? "border" : "border-t",
								)}
								style={{ paddingBottom: wide ? 0 : insets.bottom }}
							>
								<View
									{...(!wide && dragHandlers)}
									className="flex-row items-center gap-2 py-2 pl-4 pr-1.5 web:touch-none web:select-none"
								>
									{!wide && (
										<View className="absolute inset-x-0 top-1.5 items-center">
											<View className="h-1 w-9 bg-muted opacity-50" />
										</View>
									)}
									<Text
										variant="heading"
										level={2}
										numberOfLines={3}
										className="min-w-0 flex-1"
									>
										{title}
									</Text>
									<IconButton
										icon="close"
										label="Close"
										tone="muted"
										onPress={onClose}
									/>
								</View>
								{tall ? (
									<View className="flex-1 gap-3 px-4">{children}</View>
								) : (
									<ScrollArea className="px-4 pb-4">{children}</ScrollArea>
								)}
								{footer ? (
									<View className="flex-row items-center gap-2.5 border-t border-line px-4 py-3">
										{footer}
									</View>
								) : null}
							</View>
						</Animated.View>
					</Rise>
				</View>
			</KeyboardAvoidingView>
			<ToastHost edge="top" />
		</>
	);
}

/** Rises from the bottom on a phone, where dragging its header down closes it. A centred dialog on a wide screen. */
export function Sheet(props: SheetProps): ReactNode {
	const { open, title, isMenu, onClose } = props;
	// The overlay would otherwise cover a screen that was pushed from inside the sheet.
	const isFocused = useIsFocused();
	if (!open || !isFocused) return null;
	return (
		<Overlay label={title} isMenu={isMenu} onRequestClose={onClose}>
			<RefreshContext value={null}>
				<SheetContent {...props} />
			</RefreshContext>
		</Overlay>
	);
}
