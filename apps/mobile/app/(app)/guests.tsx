import { coreRoutes } from "@/features/navigation/core-routes";

export default coreRoutes.guests;
