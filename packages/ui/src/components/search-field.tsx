import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";
import { Icon } from "./icon";
import { Input, type InputProps } from "./input";
import { Touchable } from "./touchable";

interface SearchFieldProps extends InputProps {
	/** Also the placeholder, unless one is given. */
	label: string;
	value: string;
	onChangeText: (text: string) => void;
}

export function SearchField({
	label,
	className,
	...props
}: SearchFieldProps): ReactNode {
	return (
		<View className={cn("justify-center", className)}>
			<Input
				role="searchbox"
				aria-label={label}
				placeholder={label}
				autoCapitalize="none"
				autoCorrect={false}
				autoComplete="off"
				enterKeyHint="search"
				className="min-h-[46px] border border-line bg-card py-2 pl-10 pr-11 focus:border-accent"
				{...props}
			/>
			<View className="pointer-events-none absolute left-3">
				<Icon name="magnify" tone="muted" />
			</View>
			{props.value !== "" && (
				<Touchable
					aria-label="Clear text"
					onPress={() => props.onChangeText("")}
					className="absolute right-0 h-11 w-11 items-center justify-center"
				>
					<Icon name="close" tone="muted" size={18} />
				</Touchable>
			)}
		</View>
	);
}
