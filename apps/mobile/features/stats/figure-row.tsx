import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";

interface FigureRowProps {
	name: string;
	value?: string;
	/** Shown before `value`, in a muted tone. */
	detail?: string;
	/** The row's figures as a screen reader says them after `name`. */
	description: string;
	href: string;
	image?: ReactNode;
	/** Shown below the name, usually a bar. */
	children?: ReactNode;
}

export function FigureRow({
	name,
	value,
	detail,
	description,
	href,
	image,
	children,
}: FigureRowProps): ReactNode {
	return (
		<Touchable
			href={href}
			aria-label={`${name}: ${description}`}
			className="min-h-11 flex-row items-center gap-3 py-1 web:hover:opacity-80"
		>
			{image}
			<View className="flex-1 gap-1">
				<View className="flex-row items-center gap-3">
					<Text
						variant="muted"
						tone="text"
						numberOfLines={1}
						className="flex-1 font-medium"
					>
						{name}
					</Text>
					{detail ? (
						<Text variant="mono" numberOfLines={1} className="max-w-[55%]">
							{detail}
						</Text>
					) : null}
					{value ? (
						<Text variant="mono" tone="text" className="font-mono-bold">
							{value}
						</Text>
					) : null}
				</View>
				{children}
			</View>
		</Touchable>
	);
}
