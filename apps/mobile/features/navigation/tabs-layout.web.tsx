import { Navigator, TabRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { ScreenLayer } from "@lidlift/ui/screen-layer";
import { places } from "./places";

/** A tab mounts when it is first focused, and then stays mounted. */
function TabLayer({
	isFocused,
	renderScreen,
}: {
	isFocused: boolean;
	renderScreen: () => ReactNode;
}): ReactNode {
	const [isMounted, setIsMounted] = useState(isFocused);
	if (isFocused && !isMounted) setIsMounted(true);
	return (
		isMounted && (
			<ScreenLayer isFocused={isFocused}>{renderScreen()}</ScreenLayer>
		)
	);
}

function TabLayers(): ReactNode {
	const { state, descriptors, NavigationContent } = Navigator.useContext();
	const screens = state.routes.flatMap(({ key }) => descriptors[key] ?? []);
	return (
		<NavigationContent>
			{screens.map(({ route, render }, index) => (
				<TabLayer
					key={route.key}
					isFocused={index === state.index}
					renderScreen={render}
				/>
			))}
		</NavigationContent>
	);
}

/** Only declares the tabs. AppFrame draws their links, since the rail outlasts this layout. */
export function TabsLayout(): ReactNode {
	return (
		<Navigator
			router={TabRouter}
			routerOptions={{ backBehavior: "fullHistory" }}
		>
			{places.map(({ name }) => (
				<Navigator.Screen key={name} name={name} />
			))}
			<TabLayers />
		</Navigator>
	);
}
