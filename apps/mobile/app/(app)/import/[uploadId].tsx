import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Check your file" },
	async () => (await import("@/features/imports/screens")).PreviewScreen,
);
