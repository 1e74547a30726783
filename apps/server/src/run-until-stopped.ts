/** The life of a server process: one line if it can't start, and a clean end on Ctrl-C or SIGTERM. */
export async function runUntilStopped(
	start: () => Promise<{ close(): Promise<void> }>,
): Promise<never> {
	const running = await start().catch((error: Error) => {
		console.error(`Lidlift can't start: ${error.message}`);
		process.exit(1);
	});
	await new Promise((resolve) => {
		// Not `once`: npm passes on the Ctrl-C that the terminal has already sent us.
		for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, resolve);
	});
	await running.close();
	process.exit();
}
