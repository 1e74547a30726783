import type { Endpoint } from "../http/endpoint";

export const shelfRouter: Endpoint[] = [];
