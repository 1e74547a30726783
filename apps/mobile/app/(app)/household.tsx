import { createRoute } from "@/features/navigation/create-route";

export default createRoute("household", "HouseholdScreen", {
	title: "Household",
});
