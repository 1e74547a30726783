import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Describes the elements that overflow the viewport's right edge and have no horizontally scrolling ancestor. */
function findOverflowingElements(): string[] {
	const isInHorizontalScroller = (element: Element | null): boolean =>
		element !== null &&
		(/auto|scroll/.test(getComputedStyle(element).overflowX) ||
			isInHorizontalScroller(element.parentElement));
	return [
		...document.querySelectorAll(
			"a, button, input, textarea, [role], div[dir], h1, h2",
		),
	]
		.filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
		.filter((element) => !isInHorizontalScroller(element.parentElement))
		.map(
			(element) =>
				element.textContent?.slice(0, 80) || element.outerHTML.slice(0, 80),
		);
}

/** Describes each axe violation and each element that overflows the viewport. */
export async function findAccessibilityViolations(page: Page) {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.analyze();
	const overflowingElements = await page.evaluate(findOverflowingElements);
	return [
		...violations.flatMap(({ id, nodes }) =>
			nodes.map(
				(node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
			),
		),
		...overflowingElements.map((element) => `viewport-overflow: ${element}`),
	];
}

export async function expectAccessible(page: Page) {
	expect(await findAccessibilityViolations(page)).toEqual([]);
}
