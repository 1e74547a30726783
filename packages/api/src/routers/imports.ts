import type { Endpoint } from "../http/endpoint";

export const importRouter: Endpoint[] = [];
