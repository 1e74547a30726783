import type { Request } from "express";

/** The caller's network address, read from X-Forwarded-For only as far as TRUST_PROXY allows. */
export function clientOf(request: Request): string {
	return request.ip ?? "";
}
