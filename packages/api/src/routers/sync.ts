import type { Endpoint } from "../http/endpoint";

export const syncRouter: Endpoint[] = [];
