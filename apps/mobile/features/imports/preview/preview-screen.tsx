import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { Columns } from "@lidlift/ui/columns";
import { showToast } from "@lidlift/ui/lib/toast";
import { Screen } from "@lidlift/ui/screen";
import { TransferHeading } from "@/features/export/transfer-heading";
import { useOnline } from "@/lib/library/use-online";
import { formatCounts } from "../format-counts";
import { ImportFallback } from "../import-fallback";
import { useImportPreview } from "../import-queries";
import { Remarks } from "../remarks";
import { SOURCES } from "../sources";
import { useStartImport } from "../use-start-import";
import { ColumnList } from "./column-list";
import { FileContents } from "./file-contents";
import { LowestWinsQuestion } from "./lowest-wins-question";
import { MappingOptions } from "./mapping-options";
import { MappingQuestions } from "./mapping-questions";
import { MeQuestion } from "./me-question";
import { PeopleList } from "./people-list";
import { useMappingChoices } from "./use-mapping-choices";
import { WorksheetRow } from "./worksheet-row";

const SCREEN_PROPS = {
	title: "Check your file",
	backTo: "/import",
	scroll: true,
};

export function PreviewScreen(): ReactNode {
	const { uploadId } = useLocalSearchParams<{ uploadId: string }>();
	const isOnline = useOnline();
	const [choices, updateChoices] = useMappingChoices();
	const query = useImportPreview(uploadId, choices);
	const start = useStartImport();
	const preview = query.data;
	if (!preview || !isOnline)
		return (
			<Screen {...SCREEN_PROPS}>
				<ImportFallback
					query={query}
					notFoundTitle="That file is no longer here"
				/>
			</Screen>
		);

	// Controls reflect a choice immediately, while its preview is still loading.
	const sheet = preview.sheet && {
		...preview.sheet,
		mapping: { ...preview.sheet.mapping, ...choices },
	};

	function handleImport(): void {
		start.mutate(
			{ uploadId, mapping: choices },
			{
				onSuccess: (job) => router.replace(`/imports/${job.id}`),
				onError: (error) => showToast(error.message, { tone: "danger" }),
			},
		);
	}

	const { icon, label } = SOURCES[preview.source];
	const contents = (
		<>
			<TransferHeading icon={icon} title={preview.name} caption={label} />
			<WorksheetRow
				worksheets={preview.worksheets}
				value={choices.worksheet ?? sheet?.mapping.worksheet ?? null}
				onChange={updateChoices}
			/>
			{sheet && (
				<MappingQuestions
					sheet={sheet}
					readings={preview.readings}
					onChange={updateChoices}
				/>
			)}
			<MeQuestion
				preview={preview}
				choices={choices}
				onChange={updateChoices}
			/>
			<FileContents preview={preview} />
			<PeopleList
				preview={preview}
				choices={choices}
				onChange={updateChoices}
			/>
			{sheet && <LowestWinsQuestion sheet={sheet} onChange={updateChoices} />}
			<Remarks remarks={preview.remarks} />
		</>
	);
	return (
		<Screen
			{...SCREEN_PROPS}
			title={
				preview.source === "bgg" ? "Check your import" : SCREEN_PROPS.title
			}
			width={sheet ? "regular" : "narrow"}
			footer={
				<Button
					label={`Import ${formatCounts(preview.counts) || "this file"}`}
					variant="primary"
					busy={start.isPending}
					disabled={Boolean(preview.problem)}
					onPress={handleImport}
					className="flex-1"
				/>
			}
		>
			{sheet ? (
				<Columns
					left={contents}
					right={
						<>
							<MappingOptions sheet={sheet} onChange={updateChoices} />
							<ColumnList sheet={sheet} onChange={updateChoices} />
						</>
					}
				/>
			) : (
				contents
			)}
		</Screen>
	);
}
