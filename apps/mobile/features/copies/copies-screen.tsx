import type { ReactNode } from "react";
import { COPY_STATUS_LABELS } from "@lidlift/core/copies/describe-copy";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { ErrorState } from "@lidlift/ui/error-state";
import { Screen } from "@lidlift/ui/screen";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { useLoadState } from "@/lib/library/use-load-state";
import { useUrlParams } from "@/lib/use-url-params";
import { CopyList } from "./copy-list";
import { CostList } from "./cost-list";
import { LoanList } from "./loan-list";

const VIEWS = [
	"cost",
	"lent",
	"forTrade",
	"preordered",
	"previouslyOwned",
] as const;
const VIEW_LABELS = { cost: "Cost", lent: "Lent out", ...COPY_STATUS_LABELS };

function ViewContent({ view }: { view: (typeof VIEWS)[number] }): ReactNode {
	const { ready, error, retry } = useLoadState(
		view === "cost" ? "plays" : "shelf",
	);
	if (!ready)
		return error ? (
			<ErrorState cause={error} onRetry={retry} />
		) : (
			<SkeletonRows count={6} />
		);
	if (view === "cost") return <CostList />;
	return view === "lent" ? <LoanList /> : <CopyList status={view} />;
}

export function CopiesScreen(): ReactNode {
	const [params, setParams] = useUrlParams();
	const currentView = VIEWS.find((view) => view === params.view) ?? "cost";
	return (
		<Screen title="Copies and loans" backTo="/you" width="narrow">
			<ChipRow>
				{VIEWS.map((view) => (
					<Chip
						key={view}
						label={VIEW_LABELS[view]}
						selected={view === currentView}
						onPress={() => setParams({ view })}
					/>
				))}
			</ChipRow>
			<ViewContent key={currentView} view={currentView} />
		</Screen>
	);
}
