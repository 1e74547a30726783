import { createRoute } from "@/features/navigation/create-route";

export default createRoute("rules", "ReaderScreen", { title: "Rulebook" });
