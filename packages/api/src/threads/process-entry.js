import { Piscina } from "piscina";

// The entry of an isolated process. Tasks run in a worker thread, so this thread can watch the whole process's memory,
// which includes the buffers, WebAssembly memory and native allocations that a heap limit does not count.

const POLL_INTERVAL_MS = 10;
/** Makes V8 collect garbage before the process reaches its limit. */
const HEAP_SHARE = 0.75;

const [maxMemoryMb, youngGenerationMb] = process.argv.slice(2).map(Number);

const pool = new Piscina({
	// bundle-server.ts compiles run-task.ts to this file.
	filename: new URL("./thread-entry.js", import.meta.url).href,
	minThreads: 1,
	maxThreads: 1,
	resourceLimits: {
		maxOldGenerationSizeMb: maxMemoryMb * HEAP_SHARE,
		maxYoungGenerationSizeMb: youngGenerationMb,
	},
});

/** `process.exit` would wait for the worker to return from native code. */
function killProcess() {
	process.kill(process.pid, "SIGKILL");
}

setInterval(() => {
	const memoryMb = process.memoryUsage.rss() / 1024 / 1024;
	if (memoryMb > maxMemoryMb || !process.connected) killProcess();
}, POLL_INTERVAL_MS);

// A terminal or a service manager signals the whole process group, while the server lets its requests finish.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});

process.on("message", async (request) => {
	try {
		process.send(await pool.run(request));
	} catch (error) {
		if (error.code === "ERR_WORKER_OUT_OF_MEMORY") killProcess();
		else process.send({ error });
	}
});
