function getScriptUrls({ scripts }: Document): (string | null)[] {
	return Array.from(scripts, (script) => script.getAttribute("src"));
}

/**
 * Call when a chunk fails to load. A new release removes the previous release's chunks from the server and from the
 * service worker's cache, so a page that was open during the update must reload. The service worker serves
 * index.html, so the check also works offline.
 */
export async function reloadIfOutdated(): Promise<void> {
	const response = await fetch("/index.html").catch(() => undefined);
	if (!response?.ok) return;
	const html = await response.text();
	const latestPage = new DOMParser().parseFromString(html, "text/html");
	const loadedUrls = getScriptUrls(document);
	if (getScriptUrls(latestPage).some((url) => !loadedUrls.includes(url)))
		location.reload();
}
