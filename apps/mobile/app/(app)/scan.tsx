import { onDemand } from "@/lib/on-demand";

export default onDemand({ title: "Scan a barcode" }, async () => {
	const screens = await import("@/features/scan/scan-screens");
	return screens.ScanScreen;
});
