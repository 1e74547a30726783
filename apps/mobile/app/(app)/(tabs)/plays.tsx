import { Screen } from "@lidlift/ui/screen";
import type { ReactNode } from "react";

export default function PlaysTab(): ReactNode {
	return <Screen nav="tab" title="Plays" />;
}
