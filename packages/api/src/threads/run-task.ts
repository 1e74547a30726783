import { ApiError } from "@lidlift/core/http/api-error";

/** Dynamic imports, so that a worker thread loads only the module of its own pool. */
const taskModules = {
	bggReplies: () => import("../features/bgg/xml/read-reply"),
	importFiles: () => import("../features/imports/files/file-tasks"),
	ocr: () => import("../features/scan/box/read-box"),
	pdf: () => import("../features/rules/pdf/pdf-tasks"),
	ranking: () => import("../features/rules/search/rank-chunks"),
};

export type TaskModuleName = keyof typeof taskModules;
export type TaskModule<Name extends TaskModuleName> = Awaited<
	ReturnType<(typeof taskModules)[Name]>
>;

export interface TaskRequest {
	moduleName: TaskModuleName;
	taskName: PropertyKey;
	input: unknown;
}

export interface TaskResult {
	value?: unknown;
	/** Structured cloning drops the class and fields of a thrown error, so an ApiError is returned as its arguments. */
	refusal?: ConstructorParameters<typeof ApiError>;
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
		return { refusal: [error.status, error.code, error.message] };
	}
}
