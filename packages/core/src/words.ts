import { formatCount } from "./formats";

export { formatCount };

/** "1 play", "3,000 plays". */
export function plural(count: number, one: string, many = `${one}s`): string {
	return `${formatCount(count)} ${count === 1 ? one : many}`;
}
