import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Tonight" },
	async () => (await import("@/features/friends/screens")).TonightScreen,
);
