import type { Endpoint } from "../http/endpoint";

export const photoRouter: Endpoint[] = [];
