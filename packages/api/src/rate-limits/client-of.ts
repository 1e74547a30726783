import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** The caller's network address, read from X-Forwarded-For only as far as TRUST_PROXY allows. */
export function clientOf({ ip = "" }: Request): string {
	if (!ipaddr.isValid(ip)) return ip;
	// One IPv6 subscriber has every address that shares the first eight bytes.
	return ipaddr.process(ip).toByteArray().slice(0, 8).join(".");
}
