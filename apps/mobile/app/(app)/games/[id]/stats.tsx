import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "GameStatsScreen", { title: "Game stats" });
