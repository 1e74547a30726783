import { createRoute } from "@/features/navigation/create-route";

export default createRoute("imports", "JobScreen", { title: "Import" });
