import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { stackScreens } from "./stack-screens";

export function StackNavigator(): ReactNode {
	return (
		<Stack screenOptions={{ headerShown: false }}>
			{stackScreens.map((screen) => (
				<Stack.Screen key={screen.name} {...screen} />
			))}
		</Stack>
	);
}
