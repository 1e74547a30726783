import { createRoute } from "@/features/navigation/create-route";

export default createRoute("export", "ExportScreen", { title: "Export" });
