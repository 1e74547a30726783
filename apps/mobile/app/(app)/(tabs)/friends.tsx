import { createRoute } from "@/features/navigation/create-route";

export default createRoute("friends", "FriendsScreen", {
	title: "Friends",
	nav: "tab",
});
