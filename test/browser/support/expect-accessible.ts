import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** The page itself never scrolls, so look for what sticks out of the window with no scroller to bring it in. */
function stickingOut(): string[] {
	const inSidewaysScroller = (element: Element | null): boolean =>
		element !== null &&
		(/auto|scroll/.test(getComputedStyle(element).overflowX) ||
			inSidewaysScroller(element.parentElement));
	return [
		...document.querySelectorAll(
			"a, button, input, textarea, [role], div[dir], h1, h2",
		),
	]
		.filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
		.filter((element) => !inSidewaysScroller(element.parentElement))
		.map(
			(element) =>
				element.textContent?.slice(0, 80) || element.outerHTML.slice(0, 80),
		);
}

/** No axe violation, and nothing cut off or scrolling sideways. */
export async function expectAccessible(page: Page) {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.analyze();
	expect(
		violations.flatMap(({ id, nodes }) =>
			nodes.map(
				(node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
			),
		),
		"axe violations",
	).toEqual([]);
	expect(
		await page.evaluate(stickingOut),
		"past the window's right edge",
	).toEqual([]);
}
