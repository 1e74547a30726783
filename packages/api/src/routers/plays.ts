import type { Endpoint } from "../http/endpoint";

export const playRouter: Endpoint[] = [];
