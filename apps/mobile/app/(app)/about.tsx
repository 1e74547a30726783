import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "AboutScreen", { title: "About" });
