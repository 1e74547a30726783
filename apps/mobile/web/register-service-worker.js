/* global window */
window.addEventListener("load", () => {
	// Where it is refused, as in some private windows, the app still works while the page is open.
	navigator.serviceWorker
		?.register("/service-worker.js")
		.catch(() => undefined);
});
