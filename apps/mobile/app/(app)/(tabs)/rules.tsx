import { Screen } from "@lidlift/ui/screen";
import type { ReactNode } from "react";

export default function RulesTab(): ReactNode {
	return <Screen nav="tab" title="Rules" />;
}
