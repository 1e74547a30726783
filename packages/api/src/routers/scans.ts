import type { Endpoint } from "../http/endpoint";

export const scanRouter: Endpoint[] = [];
