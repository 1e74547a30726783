import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Scan a barcode" },
	async () => (await import("@/features/scan/scan-screen")).ScanScreen,
);
