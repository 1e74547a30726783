import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Membership" },
	async () =>
		(await import("@/features/membership/membership-screen")).MembershipScreen,
);
