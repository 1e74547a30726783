import { useId, type ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";
import { FieldError } from "./field-error";
import { Input, type InputProps } from "./input";
import { Text } from "./text";

interface TextFieldProps extends InputProps {
	label: string;
	/** Keeps the label for screen readers alone. */
	hideLabel?: boolean;
	hint?: string;
	error?: string | null;
	inputClassName?: string;
}

export function TextField({
	label,
	hideLabel,
	hint,
	error,
	className,
	inputClassName,
	...props
}: TextFieldProps): ReactNode {
	const errorId = useId();
	return (
		<View className={cn("gap-1.5", className)}>
			{!hideLabel && <Text variant="label">{label}</Text>}
			<Input
				aria-label={label}
				textAlignVertical={props.multiline ? "top" : "center"}
				className={cn(
					"min-h-[46px] border bg-card px-3 py-2.5",
					error ? "border-danger" : "border-line focus:border-accent",
					props.multiline && "min-h-24",
					inputClassName,
				)}
				{...(error
					? { "aria-invalid": true, "aria-describedby": errorId }
					: null)}
				{...props}
			/>
			<FieldError id={errorId} message={error} />
			{hint && !error ? <Text variant="muted">{hint}</Text> : null}
		</View>
	);
}
