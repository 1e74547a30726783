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

const MAX_SCAN_COUNT = 3;

function serializeLayout(): string {
	return JSON.stringify(
		[...document.querySelectorAll("*")].map((element) =>
			element.getBoundingClientRect(),
		),
	);
}

/** axe compares positions from different moments, so a failed scan is repeated if the layout changed during it, as when a picture loads. */
async function listAxeViolations(page: Page, scanNumber = 1) {
	const layout = await page.evaluate(serializeLayout);
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.analyze();
	const mustRepeat =
		violations.length > 0 &&
		scanNumber < MAX_SCAN_COUNT &&
		layout !== (await page.evaluate(serializeLayout));
	return mustRepeat ? listAxeViolations(page, scanNumber + 1) : violations;
}

/** Describes each axe violation and each element that overflows the viewport. */
export async function findAccessibilityViolations(page: Page) {
	const violations = await listAxeViolations(page);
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
