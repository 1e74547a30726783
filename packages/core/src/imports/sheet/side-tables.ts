import { createColumn, type Column } from "./columns";

export const STANDINGS_HEADING = /%|\b(wins|win ?rate|average|avg)\b/i;
const MIN_LOG_HEIGHT = 10;

function splitAtEmptyColumns(columns: Column[]): Column[][] {
	const blocks: Column[][] = [[]];
	for (const column of columns) {
		if (column.heading || column.height > 0) blocks.at(-1)?.push(column);
		else blocks.push([]);
	}
	return blocks.filter(({ length }) => length > 0);
}

function getHeight(block: Column[]): number {
	return Math.max(...block.map(({ height }) => height));
}

/** Empties the columns of shorter tables, such as standings, that stand beside a log behind an empty column. */
export function clearSideTables(columns: Column[]): Column[] {
	const logHeight = getHeight(columns);
	const [, ...blocks] = splitAtEmptyColumns(columns);
	const sideColumns = blocks
		.filter((block) => {
			const height = getHeight(block);
			if (block.some(({ heading }) => STANDINGS_HEADING.test(heading)))
				return height < logHeight;
			// The columns of an occasional player have gaps.
			return (
				logHeight >= MIN_LOG_HEIGHT &&
				height > 1 &&
				height < logHeight / 2 &&
				block.some(({ filledCount }) => filledCount === height)
			);
		})
		.flat();
	return columns.map((column) =>
		sideColumns.includes(column) ? createColumn() : column,
	);
}
