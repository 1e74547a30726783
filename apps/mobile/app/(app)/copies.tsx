import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "CopiesScreen", {
	title: "Copies and loans",
});
