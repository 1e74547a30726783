import { useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import type { ReplacedNote } from "@lidlift/core/games/replaced-notes";
import type { Backlog, RefusedEdit } from "@lidlift/sync/queue/backlog";
import type { QueuedEdit } from "@lidlift/sync/queue/queued-edit";
import { Screen } from "@lidlift/ui/screen";
import { SectionLabel } from "@lidlift/ui/section-label";
import { VirtualList } from "@lidlift/ui/virtual-list";
import { useCollection } from "@/lib/library/use-collection";
import { useReplicaState } from "@/lib/library/use-replica";
import { EditRow } from "./edit-row";
import { RefusedCard } from "./refused-card";
import { ReplacedNoteCard } from "./replaced-notes";
import { RollbackCard } from "./rollback-card";
import { SyncSummary } from "./sync-summary";
import { useLostEdits } from "./use-lost-edits";

type Row = { key: string } & (
	| { kind: "label" }
	| { kind: "note"; note: ReplacedNote }
	| { kind: "refused"; refused: RefusedEdit }
	| { kind: "waiting" | "lost"; edit: QueuedEdit }
);

function section(label: string, rows: Row[]): Row[] {
	return rows.length ? [{ kind: "label", key: label }, ...rows] : [];
}

function toRows(
	{ refused, waiting }: Backlog,
	lostEdits: QueuedEdit[],
	notes: readonly ReplacedNote[],
): Row[] {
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
			"Notes to review",
			notes.map((note) => ({ kind: "note", key: note.id, note })),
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
		case "note":
			return (
				<View key={item.key} className="mb-2.5">
					<ReplacedNoteCard note={item.note} showContext />
				</View>
			);
		case "lost":
			return <EditRow edit={item.edit} hideTime />;
		case "waiting":
			return <EditRow edit={item.edit} />;
	}
}

export function SyncScreen(): ReactNode {
	const backlog = useReplicaState((state) => state.backlog);
	const lostEdits = useLostEdits();
	const notes = useCollection("replacedNotes");
	const rows = useMemo(
		() => toRows(backlog, lostEdits ?? [], notes),
		[backlog, lostEdits, notes],
	);
	return (
		<Screen title="Sync" width="narrow" backTo="/you">
			<VirtualList
				data={rows}
				renderItem={renderRow}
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
