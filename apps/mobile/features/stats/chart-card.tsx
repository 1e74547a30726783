import type { ReactNode } from "react";
import { Card } from "@lidlift/ui/card";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";

interface ChartCardProps {
	title: string;
	aside?: string;
	children: ReactNode;
}

export function ChartCard({
	title,
	aside,
	children,
}: ChartCardProps): ReactNode {
	return (
		<Card>
			<SectionLabel
				trailing={aside ? <Text variant="mono">{aside}</Text> : null}
			>
				{title}
			</SectionLabel>
			{children}
		</Card>
	);
}
