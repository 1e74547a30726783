import {
	useEffect,
	useImperativeHandle,
	useRef,
	useState,
	type ReactNode,
	type Ref,
} from "react";
import {
	Platform,
	TextInput,
	type TextInputProps,
	type TextInputSubmitEditingEvent,
} from "react-native";
import { cn } from "../lib/cn";
import { MAX_FONT_SCALE } from "../lib/font-scale";
import { REPEAT_INTERVAL_MS } from "../lib/repeat-interval";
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
	onChangeText,
	onSubmitEditing,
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

	const lastSubmitTimeRef = useRef(-Infinity);
	function handleChangeText(text: string) {
		lastSubmitTimeRef.current = -Infinity;
		onChangeText?.(text);
	}
	function handleSubmit(event: TextInputSubmitEditingEvent) {
		const isRepeat =
			event.timeStamp - lastSubmitTimeRef.current < REPEAT_INTERVAL_MS;
		lastSubmitTimeRef.current = event.timeStamp;
		if (!isRepeat) onSubmitEditing?.(event);
	}

	return (
		<TextInput
			ref={inputRef}
			autoFocus={autoFocus && !isFocusDelayed}
			onChangeText={handleChangeText}
			onSubmitEditing={onSubmitEditing && handleSubmit}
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
