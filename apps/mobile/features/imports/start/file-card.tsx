import type { ReactNode } from "react";
import { View } from "react-native";
import type { ImportSource } from "@lidlift/core/imports/job-schemas";
import { Card } from "@lidlift/ui/card";
import { ListRow } from "@lidlift/ui/list-row";
import { TransferHeading } from "@/features/export/transfer-heading";
import { FilePicker } from "../file-picker";
import { SOURCES } from "../sources";

const FORMATS: { source: ImportSource; hint: string }[] = [
	{
		source: "bgstats",
		hint: "Export a backup in its settings, or use a play that a friend shared. Plays arrive with players, places, teams and score sheets.",
	},
	{ source: "bgcatalog", hint: "Its backup, with your games and plays." },
	{
		source: "csv",
		hint: "An Excel workbook or a CSV, as a collection or a play log.",
	},
	{ source: "lidlift", hint: "The zip, or any file from it." },
];

export function FileCard({ isPrimary }: { isPrimary: boolean }): ReactNode {
	return (
		<Card className="gap-3 p-4 pb-1">
			<TransferHeading
				icon="file-document-outline"
				title="From a file"
				caption="You see a preview first"
			/>
			<FilePicker isPrimary={isPrimary} />
			<View className="pt-1">
				{FORMATS.map(({ source, hint }) => (
					<ListRow
						key={source}
						icon={SOURCES[source].icon}
						title={SOURCES[source].label}
						subtitle={hint}
						className="border-b-0 border-t"
					/>
				))}
			</View>
		</Card>
	);
}
