import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { Text } from "@lidlift/ui/text";
import { api } from "@/lib/api";
import type { PageLocation } from "../pages/page-location";
import { getSectionName } from "../passage-row";
import { Unloaded } from "../unloaded";

/** The page's words without its layout, for screen readers and large text. */
export function PageText({ rulebookId, page }: PageLocation): ReactNode {
	const query = useQuery({
		queryKey: ["rulebook-page", rulebookId, page],
		queryFn: () =>
			api.call(rulesRoutes.readRulebookPage, {
				params: { id: rulebookId, page },
			}),
	});
	if (!query.data) return <Unloaded sources={[query]} />;
	const { passages } = query.data;
	return (
		<ScrollArea className="max-w-[680px] pb-4">
			{passages.length === 0 && (
				<Text variant="muted">This page has no text.</Text>
			)}
			{passages.map((passage, index) => (
				<View key={passage.position} className="gap-1">
					{passage.heading !== (passages[index - 1]?.heading ?? "") && (
						<Text variant="label">{getSectionName(passage)}</Text>
					)}
					<Text selectable className="text-[17px] leading-[26px]">
						{passage.text}
					</Text>
				</View>
			))}
		</ScrollArea>
	);
}
