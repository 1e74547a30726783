import { createRoute } from "@/features/navigation/create-route";

export default createRoute("friends", "LinksScreen", { title: "Shared links" });
