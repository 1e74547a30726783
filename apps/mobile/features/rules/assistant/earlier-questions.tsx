import type { ReactNode } from "react";
import type { RulesQuestion } from "@lidlift/core/rules/schemas";
import { SectionLabel } from "@lidlift/ui/section-label";
import { AnswerCard } from "./answer-card";

export function EarlierQuestions({
	questions,
}: {
	questions: RulesQuestion[];
}): ReactNode {
	if (questions.length === 0) return null;
	return (
		<>
			<SectionLabel className="pt-2">Earlier questions</SectionLabel>
			{questions.map((asked) => (
				<AnswerCard key={asked.id} asked={asked} />
			))}
		</>
	);
}
