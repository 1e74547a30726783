import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Rules", nav: "tab" },
	async () => (await import("@/features/rules/screens")).RulesScreen,
);
