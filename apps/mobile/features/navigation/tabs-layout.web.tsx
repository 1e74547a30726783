import {
	TabList,
	Tabs,
	TabSlot,
	TabTrigger,
	type TabsDescriptor,
	type TabsSlotRenderOptions,
} from "expo-router/ui";
import type { ReactElement, ReactNode } from "react";
import { ScreenLayer } from "@lidlift/ui/screen-layer";
import { places } from "./places";

function renderTab(
	descriptor: TabsDescriptor,
	{ isFocused, loaded }: TabsSlotRenderOptions,
): ReactElement | null {
	if (!loaded && !isFocused) return null;
	return <ScreenLayer isFocused={isFocused}>{descriptor.render()}</ScreenLayer>;
}

/** Only declares the tabs. AppFrame draws their links, since the rail outlasts this layout. */
export function TabsLayout(): ReactNode {
	return (
		<Tabs options={{ backBehavior: "fullHistory" }}>
			{/* Unless the slot can shrink, a list inside it mounts every row. */}
			<TabSlot
				renderFn={renderTab}
				style={{ flex: 1, flexShrink: 1, minHeight: 0 }}
			/>
			<TabList style={{ display: "none" }}>
				{places.map(({ name, href }) => (
					<TabTrigger key={name} name={name} href={href} />
				))}
			</TabList>
		</Tabs>
	);
}
