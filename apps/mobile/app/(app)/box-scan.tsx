import { createRoute } from "@/features/navigation/create-route";

export default createRoute("scan", "BoxScanScreen", { title: "Scan a box" });
