import type { ReactNode } from "react";
import { View } from "react-native";
import { describeMoment } from "@lidlift/core/days";
import type { RulesQuestion } from "@lidlift/core/rules/schemas";
import { Cover } from "@lidlift/ui/cover";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";

export function RecentQuestions({
	questions,
}: {
	questions: RulesQuestion[];
}): ReactNode {
	const today = useToday();
	return (
		<View>
			<SectionLabel className="pb-1">Recent questions</SectionLabel>
			{questions.length === 0 && (
				<Text variant="muted" className="py-2">
					None yet. Open a game to ask the first.
				</Text>
			)}
			{questions.map(
				({ id, gameId, game, question, citedPages, createdAt }) => (
					<ListRow
						key={id}
						title={question}
						subtitle={
							<Text variant="muted" numberOfLines={1}>
								{game.name} · {describeMoment(Date.parse(createdAt), today)}
							</Text>
						}
						leading={<Cover name={game.name} url={game.coverUrl} size={40} />}
						trailing={
							<Text variant="mono" tone="accent">
								p. {citedPages[0]}
							</Text>
						}
						href={`/games/${gameId}/rules?question=${id}`}
					/>
				),
			)}
		</View>
	);
}
