import type { ReactNode } from "react";
import { HEADING_DIVIDER, type Passage } from "@lidlift/core/rules/schemas";
import { ListRow } from "@lidlift/ui/list-row";
import { Text } from "@lidlift/ui/text";
import type { TouchableProps } from "@lidlift/ui/touchable";

export function getSectionName({ heading }: Passage): string {
	return heading.split(HEADING_DIVIDER).at(-1) ?? "";
}

export function getQuoteText({ text, quote }: Passage): string {
	return text.slice(quote.start, quote.end);
}

interface PassageRowProps extends Pick<TouchableProps, "href" | "onPress"> {
	passage: Passage;
	subtitle: string;
}

export function PassageRow({
	passage,
	subtitle,
	...press
}: PassageRowProps): ReactNode {
	return (
		<ListRow
			leading={
				<Text variant="mono" className="min-w-11">{`p. ${passage.page}`}</Text>
			}
			title={getSectionName(passage) || `Page ${passage.page}`}
			subtitle={
				<Text variant="muted" numberOfLines={3}>
					{subtitle}
				</Text>
			}
			{...press}
		/>
	);
}
