import {
	useEffect,
	useImperativeHandle,
	useRef,
	useState,
	type ReactNode,
	type Ref,
} from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { cn } from "../lib/cn";
import { MAX_FONT_SCALE } from "../lib/font-scale";
import { useColors } from "../lib/theme";

export interface InputProps extends TextInputProps {
	ref?: Ref<TextInput>;
}

// Android shows no keyboard for a field that is focused before its window or screen has the input focus.
const ANDROID_AUTO_FOCUS_DELAY_MS = 200;

/** A bare input in the theme's type and colours. Under 16 px, Safari zooms the page on focus. */
export function Input({
	ref,
	autoFocus,
	className,
	...props
}: InputProps): ReactNode {
	const colors = useColors();
	const inputRef = useRef<TextInput>(null);
	useImperativeHandle(ref, () => inputRef.current as TextInput, []);

	// State, because `autoFocus` applies on mount only.
	const [isFocusDelayed] = useState(autoFocus && Platform.OS === "android");
	useEffect(() => {
		if (!isFocusDelayed) return;
		const timeoutId = setTimeout(
			() => inputRef.current?.focus(),
			ANDROID_AUTO_FOCUS_DELAY_MS,
		);
		return () => clearTimeout(timeoutId);
	}, [isFocusDelayed]);

	return (
		<TextInput
			ref={inputRef}
			autoFocus={autoFocus && !isFocusDelayed}
			placeholderTextColor={colors.muted}
			cursorColor={colors.accent}
			maxFontSizeMultiplier={MAX_FONT_SCALE.regular}
			className={cn(
				"min-h-11 min-w-0 p-0 font-sans text-[16px] text-text",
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
				autoFocus && { dataSet: { autofocus: true } })}
			{...props}
		/>
	);
}
