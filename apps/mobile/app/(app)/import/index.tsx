import { createRoute } from "@/features/navigation/create-route";

export default createRoute("imports", "ImportScreen", { title: "Import" });
