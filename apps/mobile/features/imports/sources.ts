import type { ImportSource } from "@lidlift/core/imports/job-schemas";
import type { IconName } from "@lidlift/ui/icon";

export const SOURCES: Record<ImportSource, { label: string; icon: IconName }> =
	{
		bgg: { label: "BoardGameGeek", icon: "web" },
		bgstats: { label: "BG Stats", icon: "chart-bar" },
		bgcatalog: { label: "BG Catalog", icon: "bookshelf" },
		csv: { label: "Spreadsheet", icon: "table" },
		lidlift: { label: "Lidlift export", icon: "folder-zip-outline" },
	};
