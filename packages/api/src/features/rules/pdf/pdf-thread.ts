import type { Context } from "../../../context";
import { createIsolatedRunner } from "../../../threads/isolated-process";
import { unreadable } from "./unreadable";

export const runPdfTask = createIsolatedRunner("pdf", () =>
	unreadable("too_complex"),
);

export function countPdfPages(context: Context, path: string): Promise<number> {
	return runPdfTask(context, "countPages", path);
}
