import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Import" },
	async () => (await import("@/features/imports/screens")).ImportScreen,
);
