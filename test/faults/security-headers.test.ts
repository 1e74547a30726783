import { createHash } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { useTestServer } from "../support/use-test-server";

const INLINE_SCRIPT = "document.title = 'Lidlift'";
const webRoot = mkdtempSync(join(tmpdir(), "lidlift-web-"));
writeFileSync(join(webRoot, "index.html"), `<script>${INLINE_SCRIPT}</script>`);
afterAll(() => rmSync(webRoot, { recursive: true }));

const server = useTestServer({
	webRoot,
	settings: { PUBLIC_URL: "https://lidlift.example" },
});

const fetchHeaders = async (path: string) =>
	(await fetch(server.url + path)).headers;

test.for(["/", "/games/1", "/api/health", "/api/unknown"])(
	"sets the security headers on %s",
	async (path) => {
		expect(Object.fromEntries(await fetchHeaders(path))).toMatchObject({
			"content-security-policy": expect.stringMatching(
				/default-src 'self';.*frame-ancestors 'none'/,
			),
			"strict-transport-security": expect.stringContaining("max-age="),
			"referrer-policy": "no-referrer",
			"x-content-type-options": "nosniff",
			"x-frame-options": "DENY",
		});
	},
);

test("allows only same-origin scripts and the page's own inline script", async () => {
	const directives = (await fetchHeaders("/"))
		.get("content-security-policy")
		?.split(";");
	const hash = createHash("sha256").update(INLINE_SCRIPT).digest("base64");
	expect(directives).toContain(
		`script-src 'self' 'wasm-unsafe-eval' 'sha256-${hash}'`,
	);
});

test("disables caching of API responses", async () => {
	expect((await fetchHeaders("/api/health")).get("cache-control")).toBe(
		"private, no-store",
	);
});

test("marks the session cookie Secure when PUBLIC_URL uses https", async () => {
	const email = "secure@example.com";
	await server.visitor.call(authRoutes.requestCode, { body: { email } });
	const { headers } = await server.visitor.send(authRoutes.createSession, {
		body: { email, code: server.mailbox.codeFor(email) },
	});
	expect(headers["set-cookie"]?.[0]).toMatch(/^__Secure-.*; Secure/);
});
