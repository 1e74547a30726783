import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Add friend" },
	async () => (await import("@/features/friends/screens")).ProfileLinkScreen,
);
