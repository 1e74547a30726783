import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Export" },
	async () => (await import("@/features/export/export-screen")).ExportScreen,
);
