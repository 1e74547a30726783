import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Badge } from "@lidlift/ui/badge";
import { Button } from "@lidlift/ui/button";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { Mark } from "@lidlift/ui/mark";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { usePlaceLinks } from "./use-place-links";

export function SideRail(): ReactNode {
	const { onTab, links } = usePlaceLinks();
	return (
		<View
			role="navigation"
			aria-label="Main"
			className="w-[216px] border-r border-line bg-card"
		>
			<ScrollView contentContainerClassName="grow gap-1 px-3 pb-5">
				<View className="px-3 pb-[22px] pt-8">
					<Mark named />
				</View>
				{links.map(({ place, current, waiting, link }) => {
					const tone = current ? "text" : "muted";
					return (
						<Touchable
							key={place.name}
							{...link}
							className={cn(
								"min-h-11 flex-row items-center gap-2.5 border-l-2 px-2.5 hover:bg-raised",
								current ? "border-accent bg-raised" : "border-transparent",
							)}
						>
							<Icon name={place.icon} tone={tone} />
							<Text tone={tone} className="flex-1">
								{place.label}
							</Text>
							{waiting > 0 && <Badge label={waiting} tone="primary" />}
						</Touchable>
					);
				})}
				{/* A screen opened from a tab has a violet button of its own. */}
				{onTab && (
					<Button
						label="Log play"
						icon="dice-5"
						variant="primary"
						href="/log-play"
						className="mt-auto"
					/>
				)}
			</ScrollView>
		</View>
	);
}
