import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "CampaignScreen", { title: "Campaign" });
