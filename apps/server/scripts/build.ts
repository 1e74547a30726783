import { fileURLToPath } from "node:url";
import { bundleServer } from "./bundle-server";

await bundleServer(
	"apps/server/src/main.ts",
	fileURLToPath(new URL("../dist", import.meta.url)),
);
