import { GIGABYTE, MEGABYTE } from "./limits";

/** "0.4 MB", "500 MB", "1.2 GB". Rounded up, so that a small file is not shown as nothing. */
export function formatBytes(byteCount: number): string {
	const [unit, unitBytes] =
		byteCount < GIGABYTE ? ["MB", MEGABYTE] : ["GB", GIGABYTE];
	return `${Math.ceil((10 * byteCount) / unitBytes) / 10} ${unit}`;
}
