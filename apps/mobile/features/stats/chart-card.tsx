import type { ReactNode } from "react";
import { Card } from "@lidlift/ui/card";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";

interface ChartCardProps {
	title: string;
	aside?: string;
	/** Makes `aside` a link. */
	asideHref?: string;
	/** A control in place of `aside`. */
	action?: ReactNode;
	children: ReactNode;
}

export function ChartCard({
	title,
	aside,
	asideHref,
	action,
	children,
}: ChartCardProps): ReactNode {
	function renderAside(): ReactNode {
		if (!aside) return null;
		if (!asideHref) return <Text variant="mono">{aside}</Text>;
		return (
			<TextButton
				label={aside}
				aria-label={`${title}: ${aside}`}
				href={asideHref}
				className="-my-3"
			/>
		);
	}

	return (
		<Card>
			<SectionLabel trailing={action ?? renderAside()} className="z-10">
				{title}
			</SectionLabel>
			{children}
		</Card>
	);
}
