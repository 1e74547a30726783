import { createRoute } from "@/features/navigation/create-route";

export default createRoute("friends", "NotificationsScreen", {
	title: "What's new",
});
