import { createRoute } from "@/features/navigation/create-route";

export default createRoute("core", "YouScreen", { title: "You", nav: "tab" });
