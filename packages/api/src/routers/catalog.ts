import type { Endpoint } from "../http/endpoint";

export const catalogRouter: Endpoint[] = [];
