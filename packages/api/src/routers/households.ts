import type { Endpoint } from "../http/endpoint";

export const householdRouter: Endpoint[] = [];
