import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { useColors } from "@lidlift/ui/lib/theme";
import { places } from "./places";
import { useWaitingCount } from "./use-waiting-count";

const { Trigger } = NativeTabs;

export function TabsLayout(): ReactNode {
	const colors = useColors();
	const waitingIn = useWaitingCount();
	return (
		<NativeTabs
			backgroundColor={colors.card}
			tintColor={colors.accent}
			iconColor={{ default: colors.muted, selected: colors.accent }}
			indicatorColor={colors.tint}
			badgeBackgroundColor={colors.primary}
			badgeTextColor={colors.white}
			labelStyle={{ fontFamily: "Geist_500Medium" }}
			labelVisibilityMode="labeled"
			disableTransparentOnScrollEdge
		>
			{places.map((place) => (
				<Trigger key={place.name} name={place.name}>
					<Trigger.Label>{place.label}</Trigger.Label>
					<Trigger.Icon
						sf={place.symbol}
						src={
							<Trigger.VectorIcon
								family={MaterialCommunityIcons}
								name={place.icon}
							/>
						}
					/>
					{waitingIn(place) > 0 && (
						<Trigger.Badge>{String(waitingIn(place))}</Trigger.Badge>
					)}
				</Trigger>
			))}
		</NativeTabs>
	);
}
