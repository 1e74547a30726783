import type { Endpoint } from "../http/endpoint";

export const gameRouter: Endpoint[] = [];
