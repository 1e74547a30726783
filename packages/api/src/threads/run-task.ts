import { ApiError } from "@lidlift/core/http/api-error";
import type { Context } from "../context";

/** Dynamic imports, so that a process loads only the modules of its own tasks. */
const taskModules = {
	bggReplies: () => import("../features/bgg/xml/read-reply"),
	importFiles: () => import("../features/imports/files/file-tasks"),
	ocr: () => import("../features/scan/box/read-box"),
	pageImages: () => import("../features/rules/pdf/page-image-tasks"),
	pageOcr: () => import("../features/rules/pdf/page-ocr-tasks"),
	pdf: () => import("../features/rules/pdf/pdf-tasks"),
	photos: () => import("../features/photos/photo-tasks"),
	ranking: () => import("../features/rules/search/search-tasks"),
};

export type TaskModuleName = keyof typeof taskModules;
type TaskModule<Name extends TaskModuleName> = Awaited<
	ReturnType<(typeof taskModules)[Name]>
>;

type Input<Task> = Task extends (input: infer I) => unknown ? I : never;
type Output<Task> = Task extends (input: never) => infer O ? Awaited<O> : never;

export type TaskRunner<ModuleName extends TaskModuleName> = <
	Name extends keyof TaskModule<ModuleName>,
>(
	context: Context,
	taskName: Name,
	input: Input<TaskModule<ModuleName>[Name]>,
	signal?: AbortSignal,
) => Promise<Output<TaskModule<ModuleName>[Name]>>;

export interface TaskRequest {
	moduleName: TaskModuleName;
	taskName: PropertyKey;
	input: unknown;
}

export interface TaskResult {
	value?: unknown;
	/** Structured cloning drops the class and fields of a thrown error, so an ApiError is returned as its arguments. */
	apiError?: ConstructorParameters<typeof ApiError>;
	/** Any other error of a task in an isolated process. */
	error?: Error;
}

export function unwrapResult({ value, apiError, error }: TaskResult): unknown {
	if (apiError) throw new ApiError(...apiError);
	if (error) throw error;
	return value;
}

export default async function runTask({
	moduleName,
	taskName,
	input,
}: TaskRequest): Promise<TaskResult> {
	const task = Reflect.get(await taskModules[moduleName](), taskName);
	try {
		return { value: await task(input) };
	} catch (error) {
		if (!(error instanceof ApiError)) throw error;
		return { apiError: [error.status, error.code, error.message] };
	}
}
