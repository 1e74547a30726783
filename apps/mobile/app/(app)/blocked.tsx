import { createRoute } from "@/features/navigation/create-route";

export default createRoute("friends", "BlockedPeopleScreen", {
	title: "Blocked people",
});
