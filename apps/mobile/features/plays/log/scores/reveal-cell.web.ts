/** The browser scrolled to the cell before the keypad took its share of the page. */
export function revealCell(cell: HTMLElement): void {
	cell.scrollIntoView({ block: "nearest", inline: "nearest" });
}
