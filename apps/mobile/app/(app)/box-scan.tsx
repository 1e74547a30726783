import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Scan a box" },
	async () => (await import("@/features/scan/scan-screens")).BoxScanScreen,
);
