import { createRoute } from "@/features/navigation/create-route";

export default createRoute("membership", "MembershipScreen", {
	title: "Membership",
});
