import type { Endpoint } from "../http/endpoint";

export const authRouter: Endpoint[] = [];
