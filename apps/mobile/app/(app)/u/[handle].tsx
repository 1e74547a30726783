import { createRoute } from "@/features/navigation/create-route";

export default createRoute("friends", "ProfileLinkScreen", {
	title: "Add friend",
});
