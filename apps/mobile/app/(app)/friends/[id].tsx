import { createRoute } from "@/features/navigation/create-route";

export default createRoute("friends", "FriendShelfScreen", { title: "Friend" });
