import { Screen } from "@lidlift/ui/screen";
import type { ReactNode } from "react";

export default function YouTab(): ReactNode {
	return <Screen nav="tab" title="You" />;
}
