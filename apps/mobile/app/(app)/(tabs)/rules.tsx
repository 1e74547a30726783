import { createRoute } from "@/features/navigation/create-route";

export default createRoute("rules", "RulesScreen", {
	title: "Rules",
	nav: "tab",
});
