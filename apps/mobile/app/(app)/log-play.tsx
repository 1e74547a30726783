import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "LogPlayScreen", {
	title: "Log play",
	nav: "close",
});
