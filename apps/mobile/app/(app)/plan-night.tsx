import { createRoute } from "@/features/navigation/create-route";

export default createRoute("friends", "PlanNightScreen", {
	title: "Plan a night",
	nav: "close",
});
