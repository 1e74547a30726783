import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Friend" },
	async () => (await import("@/features/friends/screens")).FriendShelfScreen,
);
