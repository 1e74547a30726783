import { onDemand } from "@/lib/on-demand";

export default onDemand(
	{ title: "Household" },
	async () =>
		(await import("@/features/household/household-screen")).HouseholdScreen,
);
