import type { Endpoint } from "../http/endpoint";

export const membershipRouter: Endpoint[] = [];
