import { createIsolatedRunner } from "../../../threads/isolated-process";
import { unreadable } from "./unreadable";

const createLimitError = () => unreadable("too_complex");

export const runPdfTask = createIsolatedRunner("pdf", createLimitError);
export const runLargePdfTask = createIsolatedRunner("pdf", createLimitError, {
	isLarge: true,
});
export const runPageImageTask = createIsolatedRunner(
	"pageImages",
	createLimitError,
);
export const runPageOcrTask = createIsolatedRunner("pageOcr", createLimitError);
