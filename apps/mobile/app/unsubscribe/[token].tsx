import type { ReactNode } from "react";
import { createRoute } from "@/features/navigation/create-route";
import { PublicLayout } from "@/features/navigation/public-layout";

const UnsubscribeScreen = createRoute("sharedPages", "UnsubscribeScreen", {
	title: "Lidlift",
	nav: "tab",
});

export default function Unsubscribe(): ReactNode {
	return (
		<PublicLayout>
			<UnsubscribeScreen />
		</PublicLayout>
	);
}
