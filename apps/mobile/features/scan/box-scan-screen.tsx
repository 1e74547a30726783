import type { ReactNode } from "react";
import { Screen } from "@lidlift/ui/screen";
import { MemberGate } from "@/features/membership/member-gate";
import { BoxScanner } from "./box-scanner";

export function BoxScanScreen(): ReactNode {
	return (
		<Screen title="Scan a box" scroll refreshable={false}>
			<MemberGate feature="box-scan">
				<BoxScanner />
			</MemberGate>
		</Screen>
	);
}
