import { createRoute } from "@/features/navigation/create-route";

export default createRoute("scan", "ScanScreen", { title: "Scan a barcode" });
