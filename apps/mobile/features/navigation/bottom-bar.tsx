import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Badge } from "@lidlift/ui/badge";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import { Touchable, type TouchableProps } from "@lidlift/ui/touchable";
import type { Place } from "./places";
import { usePlaceLinks } from "./use-place-links";

interface TabLinkProps extends TouchableProps {
	place: Place;
	current: boolean;
	waiting: number;
}

// Memoized, because the bar renders again on every change of the URL.
const TabLink = memo(function TabLink({
	place,
	current,
	waiting,
	...link
}: TabLinkProps) {
	const tone = current ? "accent" : "muted";
	return (
		<Touchable
			{...link}
			className={cn(
				"min-h-16 flex-1 items-center justify-center gap-1 border-t-2",
				current ? "border-accent" : "border-transparent",
			)}
		>
			<Icon name={place.icon} size={24} tone={tone} />
			<Text tone={tone} className="font-medium text-[11px] leading-[16px]">
				{place.label}
			</Text>
			{waiting > 0 && (
				<Badge
					label={waiting}
					tone="primary"
					className="absolute left-1/2 top-1 ml-2 py-0"
				/>
			)}
		</Touchable>
	);
});

export function BottomBar(): ReactNode {
	const { onTab, links } = usePlaceLinks();
	const { bottom } = useSafeAreaInsets();
	if (!onTab) return null;
	return (
		<View
			role="navigation"
			aria-label="Main"
			className="flex-row border-t border-line bg-card"
			style={{ paddingBottom: bottom }}
		>
			{links.map(({ link, ...tab }) => (
				<TabLink key={tab.place.name} {...tab} {...link} />
			))}
		</View>
	);
}
