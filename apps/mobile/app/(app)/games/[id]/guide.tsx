import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Guide" },
	async () => (await import("@/features/rules/screens")).GuideScreen,
);
