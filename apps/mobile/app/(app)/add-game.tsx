import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "AddGameScreen", {
	title: "Add game",
	nav: "close",
});
