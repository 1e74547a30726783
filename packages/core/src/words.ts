import { formatCount } from "./formats";

/** "1 play", "3,000 plays". */
export function plural(count: number, one: string, many = `${one}s`): string {
	return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** "Azul, Root and 3 more", where `names` are the first of `totalCount` items. */
export function summarizeNames(
	names: readonly string[],
	totalCount: number,
): string {
	const otherCount = totalCount - names.length;
	const list = names.join(", ");
	return otherCount > 0 ? `${list} and ${formatCount(otherCount)} more` : list;
}
