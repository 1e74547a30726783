import type { Endpoint } from "../http/endpoint";

export const friendRouter: Endpoint[] = [];
