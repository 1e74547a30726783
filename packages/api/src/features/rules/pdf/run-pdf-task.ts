import { createIsolatedRunner } from "../../../threads/isolated-process";
import { unreadable } from "./unreadable";

export const runPdfTask = createIsolatedRunner("pdf", () =>
	unreadable("too_complex"),
);
