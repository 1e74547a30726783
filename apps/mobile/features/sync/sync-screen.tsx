import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import type { Backlog, RefusedEdit } from "@lidlift/sync/queue/backlog";
import type { QueuedEdit } from "@lidlift/sync/queue/queued-edit";
import { Screen } from "@lidlift/ui/screen";
import { SectionLabel } from "@lidlift/ui/section-label";
import { useReplicaState } from "@/lib/library/use-replica";
import { EditRow } from "./edit-row";
import { RefusedCard } from "./refused-card";
import { RollbackCard } from "./rollback-card";
import { SyncSummary } from "./sync-summary";
import { useLostEdits } from "./use-lost-edits";

type Row = { key: string } & (
	| { kind: "label" }
	| { kind: "refused"; refused: RefusedEdit }
	| { kind: "waiting" | "lost"; edit: QueuedEdit }
);

function section(label: string, rows: Row[]): Row[] {
	return rows.length ? [{ kind: "label", key: label }, ...rows] : [];
}

function toRows({ refused, waiting }: Backlog, lostEdits: QueuedEdit[]): Row[] {
	return [
		...section(
			"Missing from the server",
			lostEdits.map((edit, index) => ({
				kind: "lost",
				key: `lost-${index}`,
				edit,
			})),
		),
		...section(
			"Couldn't sync",
			refused.map((one) => ({
				kind: "refused",
				key: one.edit.id,
				refused: one,
			})),
		),
		...section(
			"Waiting to sync",
			waiting.map((edit) => ({ kind: "waiting", key: edit.id, edit })),
		),
	];
}

function renderRow({ item }: { item: Row }): ReactElement {
	switch (item.kind) {
		case "label":
			return <SectionLabel className="pb-2 pt-5">{item.key}</SectionLabel>;
		case "refused":
			// Keyed, so that an open question never passes to the edit that takes over the row.
			return <RefusedCard key={item.key} refused={item.refused} />;
		case "lost":
			return <EditRow edit={item.edit} hideTime />;
		case "waiting":
			return <EditRow edit={item.edit} />;
	}
}

export function SyncScreen(): ReactNode {
	const backlog = useReplicaState((state) => state.backlog);
	const lostEdits = useLostEdits();
	const rows = useMemo(
		() => toRows(backlog, lostEdits ?? []),
		[backlog, lostEdits],
	);
	return (
		<Screen title="Sync" width="narrow" backTo="/you">
			<FlashList
				data={rows}
				renderItem={renderRow}
				keyExtractor={(row) => row.key}
				getItemType={(row) => row.kind}
				ListHeaderComponent={
					lostEdits?.length ? (
						<RollbackCard changeCount={lostEdits.length} />
					) : (
						<SyncSummary />
					)
				}
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={{ paddingBottom: 32 }}
			/>
		</Screen>
	);
}
