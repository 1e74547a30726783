import { Screen } from "@lidlift/ui/screen";
import type { ReactNode } from "react";

export default function FriendsTab(): ReactNode {
	return <Screen nav="tab" title="Friends" />;
}
