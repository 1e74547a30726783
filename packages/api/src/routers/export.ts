import type { Endpoint } from "../http/endpoint";

export const exportRouter: Endpoint[] = [];
