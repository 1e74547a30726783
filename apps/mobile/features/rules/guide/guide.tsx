import { useQuery } from "@tanstack/react-query";
import { useRef, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import {
	guideTopic,
	type GuideTopic,
	type Rulebook,
} from "@lidlift/core/rules/schemas";
import { Button } from "@lidlift/ui/button";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Screen } from "@lidlift/ui/screen";
import type { ScreenHeaderProps } from "@lidlift/ui/screen-header";
import { api } from "@/lib/api";
import { useUrlParams } from "@/lib/use-url-params";
import { ProcessingStatus } from "../rulebooks/processing-status";
import { RulebookCard } from "../rulebooks/rulebook-card";
import type { GameRulebooks } from "../rulebooks/use-game-rulebooks";
import { SideBySide } from "../side-by-side";
import { Unloaded } from "../unloaded";
import { GuideSteps } from "./guide-steps";
import { TopicTabs } from "./topic-tabs";
import { TOPICS } from "./topics";

interface GuideProps {
	header: ScreenHeaderProps;
	rulebook: Rulebook;
	rulebooks: GameRulebooks;
}

export function Guide({ header, rulebook, rulebooks }: GuideProps): ReactNode {
	const { id, gameId, status } = rulebook;
	const guide = useQuery({
		queryKey: ["guide", id],
		queryFn: () => api.call(rulesRoutes.getGuide, { params: { id } }),
		enabled: status === "ready",
	});
	const [params, setParams] = useUrlParams();
	const scrollRef = useRef<ScrollView>(null);
	const primaryButtonClass = useWide() ? "ml-auto min-w-56" : "flex-1";
	const topic = guideTopic.catch("goal").parse(params.part);
	const next = guideTopic.options[guideTopic.options.indexOf(topic) + 1];
	const part = guide.data?.parts.find((each) => each.topic === topic);

	function selectTopic(selected: GuideTopic) {
		setParams({ part: selected });
		scrollRef.current?.scrollTo({ y: 0, animated: false });
	}

	return (
		<Screen
			{...header}
			scroll
			scrollRef={scrollRef}
			footer={
				part && (
					<>
						<Button
							label="Ask rules"
							href={`/games/${gameId}/rules?rulebook=${id}`}
						/>
						{next ? (
							<Button
								label={`Next: ${TOPICS[next].label}`}
								variant="primary"
								onPress={() => selectTopic(next)}
								className={primaryButtonClass}
							/>
						) : (
							<Button
								label="Log play"
								icon="plus"
								variant="primary"
								href={`/log-play?gameId=${gameId}`}
								className={primaryButtonClass}
							/>
						)}
					</>
				)
			}
		>
			<SideBySide
				side={
					<>
						<RulebookCard rulebook={rulebook} rulebooks={rulebooks} />
						{part && <TopicTabs value={topic} onChange={selectTopic} />}
					</>
				}
			>
				<ProcessingStatus rulebook={rulebook} upload={rulebooks.upload} />
				{part && <GuideSteps part={part} rulebook={rulebook} />}
				{!part && status === "ready" && <Unloaded sources={[guide]} />}
			</SideBySide>
		</Screen>
	);
}
