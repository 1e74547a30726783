import { TabList, Tabs, TabSlot, TabTrigger } from "expo-router/ui";
import type { ReactNode } from "react";
import { places } from "./places";

/** Only declares the tabs. AppFrame draws their links, since the rail outlasts this layout. */
export function TabsLayout(): ReactNode {
	return (
		<Tabs options={{ backBehavior: "fullHistory" }}>
			{/* Unless the slot can shrink, a list inside it mounts every row. */}
			<TabSlot style={{ flex: 1, flexShrink: 1, minHeight: 0 }} />
			<TabList style={{ display: "none" }}>
				{places.map(({ name, href }) => (
					<TabTrigger key={name} name={name} href={href} />
				))}
			</TabList>
		</Tabs>
	);
}
