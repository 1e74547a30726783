import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "ShelfStatsScreen", {
	title: "Shelf stats",
});
