import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Rules" },
	async () => (await import("@/features/rules/screens")).AssistantScreen,
);
