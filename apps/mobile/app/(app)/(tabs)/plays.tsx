import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "PlaysScreen", {
	title: "Plays",
	nav: "tab",
});
