import { createRoute } from "@/features/navigation/create-route";

export default createRoute("friends", "NightsScreen", { title: "Game nights" });
