import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "ChallengeScreen", { title: "Challenge" });
