import { createRoute } from "@/features/navigation/create-route";

export default createRoute("friends", "NightScreen", { title: "Game night" });
