import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import type { Passage } from "@lidlift/core/rules/schemas";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";

interface PassageTextProps {
	passage: Passage;
	/** Draws a bar beside it. */
	cited: boolean;
	hideHeading?: boolean;
}

export function PassageText({
	passage: { heading, text, marks },
	cited,
	hideHeading,
}: PassageTextProps): ReactNode {
	return (
		<View className={cn("gap-1", cited && "border-l-2 border-accent pl-3")}>
			{heading && !hideHeading ? <Text variant="label">{heading}</Text> : null}
			<Text selectable className="leading-[23px]">
				{marks.map(({ start, end }, index) => (
					<Fragment key={start}>
						{text.slice(marks[index - 1]?.end ?? 0, start)}
						<Text tone="accent" className="bg-tint font-semibold">
							{text.slice(start, end)}
						</Text>
					</Fragment>
				))}
				{text.slice(marks.at(-1)?.end ?? 0)}
			</Text>
		</View>
	);
}
