import { Screen } from "@lidlift/ui/screen";
import type { ReactNode } from "react";

export default function ShelfTab(): ReactNode {
	return <Screen nav="tab" title="Shelf" />;
}
