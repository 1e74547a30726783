import { createRoute } from "@/features/navigation/create-route";

export default createRoute("imports", "PreviewScreen", {
	title: "Check your file",
});
