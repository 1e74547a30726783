import { register } from "tsx/esm/api";

// The worker entry of a server that runs from source. A worker does not inherit the TypeScript loader.
register();

export default (await import("./run-task.ts")).default;
