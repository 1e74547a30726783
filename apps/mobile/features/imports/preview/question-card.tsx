import type { ReactNode } from "react";
import { Card } from "@lidlift/ui/card";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";

interface QuestionCardProps {
	question: string;
	isAnswered: boolean;
	children: ReactNode;
}

export function QuestionCard({
	question,
	isAnswered,
	children,
}: QuestionCardProps): ReactNode {
	return (
		<Card className={cn(!isAnswered && "border-accent")}>
			<Text variant="strong" level={2}>
				{question}
			</Text>
			{children}
		</Card>
	);
}
