import type { ReactNode, Ref } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { cn } from "../lib/cn";
import { useColors } from "../lib/theme";

export interface InputProps extends TextInputProps {
	ref?: Ref<TextInput>;
}

/** A bare input in the theme's type and colours. Under 16 px, Safari zooms the page on focus. */
export function Input({ className, ...props }: InputProps): ReactNode {
	const colors = useColors();
	return (
		<TextInput
			placeholderTextColor={colors.muted}
			cursorColor={colors.accent}
			maxFontSizeMultiplier={2}
			className={cn(
				"min-h-11 min-w-0 font-sans text-[16px] text-text",
				className,
			)}
			{...(Platform.OS === "ios" && {
				// `cursorColor` is Android-only.
				selectionColor: colors.accent,
				// The parent ScrollView keeps the caret above the keyboard only if the input does not scroll.
				scrollEnabled: !props.multiline,
			})}
			// Lets an overlay find the field to focus.
			{...(Platform.OS === "web" &&
				props.autoFocus && { dataSet: { autofocus: true } })}
			{...props}
		/>
	);
}
