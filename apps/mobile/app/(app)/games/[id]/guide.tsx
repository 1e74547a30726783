import { createRoute } from "@/features/navigation/create-route";

export default createRoute("rules", "GuideScreen", { title: "Guide" });
