import type { Endpoint } from "../http/endpoint";

export const rulesRouter: Endpoint[] = [];
