import { Refusal } from "@lidlift/core/refusal";

/** Dynamic imports, so that a worker thread loads only the module of its own pool. */
const taskModules = {
	bggReplies: () => import("../services/bgg/xml/read-reply"),
	importFiles: () => import("../services/imports/files/file-tasks"),
	ocr: () => import("../services/box-scan/read-box"),
	pdf: () => import("../services/rules/pdf/pdf-tasks"),
	ranking: () => import("../services/rules/search/rank-chunks"),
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
	/** Structured cloning drops the class and fields of a thrown error, so a Refusal is returned as its arguments. */
	refusal?: ConstructorParameters<typeof Refusal>;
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
		if (!(error instanceof Refusal)) throw error;
		return { refusal: [error.status, error.code, error.message] };
	}
}
