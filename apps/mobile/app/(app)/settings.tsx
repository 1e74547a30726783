import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "SettingsScreen", { title: "Settings" });
