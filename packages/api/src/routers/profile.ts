import type { Endpoint } from "../http/endpoint";

export const profileRouter: Endpoint[] = [];
