import type { ReactNode } from "react";
import { createRoute } from "@/features/navigation/create-route";
import { PublicLayout } from "@/features/navigation/public-layout";

const SharedPageScreen = createRoute("sharedPages", "SharedPageScreen", {
	title: "Lidlift",
	nav: "tab",
});

export default function SharedPage(): ReactNode {
	return (
		<PublicLayout>
			<SharedPageScreen />
		</PublicLayout>
	);
}
