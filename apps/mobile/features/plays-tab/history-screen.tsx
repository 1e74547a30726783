import type { ReactNode } from "react";
import { Screen } from "@lidlift/ui/screen";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { usePlaysParams } from "@/features/plays/use-plays-params";
import { useLibrary } from "@/lib/library/use-library";
import { HistoryView } from "./history-view";

/** The plays behind a figure. It opens over the figure's page, so Back returns there with that page's filter unchanged. */
export function HistoryScreen(): ReactNode {
	const plays = useLibrary((library) => library.plays);
	const { params, change } = usePlaysParams();
	return (
		<Screen title="History" backTo="/plays">
			<PlaysLoader>
				<HistoryView params={params} change={change} plays={plays} />
			</PlaysLoader>
		</Screen>
	);
}
