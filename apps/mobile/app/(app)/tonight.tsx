import { createRoute } from "@/features/navigation/create-route";

export default createRoute("friends", "TonightScreen", { title: "Tonight" });
