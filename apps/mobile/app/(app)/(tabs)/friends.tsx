import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Friends", nav: "tab" },
	async () => (await import("@/features/friends/screens")).FriendsScreen,
);
