import { Navigator, type NativeStackNavigationOptions } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ScreenLayer } from "@lidlift/ui/screen-layer";
import { stackScreens } from "./stack-screens";

function StackLayers(): ReactNode {
	const { state, descriptors, NavigationContent } = Navigator.useContext();
	const screens = state.routes.flatMap(({ key }) => descriptors[key] ?? []);
	const topOptions: NativeStackNavigationOptions | undefined =
		screens[state.index]?.options;
	const isTopTransparent = topOptions?.presentation === "transparentModal";

	return (
		<NavigationContent>
			<View className="flex-1 bg-background">
				{screens.map(({ route, render }, index) => (
					<ScreenLayer
						key={route.key}
						isFocused={index === state.index}
						isBackdrop={isTopTransparent && index === state.index - 1}
					>
						{render()}
					</ScreenLayer>
				))}
			</View>
		</NavigationContent>
	);
}

export function StackNavigator(): ReactNode {
	return (
		<Navigator>
			{stackScreens.map((screen) => (
				<Navigator.Screen key={screen.name} {...screen} />
			))}
			<StackLayers />
		</Navigator>
	);
}
