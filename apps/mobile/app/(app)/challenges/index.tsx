import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "ChallengesScreen", { title: "Challenges" });
