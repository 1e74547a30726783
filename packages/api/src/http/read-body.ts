import { basename } from "node:path";
import express, {
	type Request,
	type RequestHandler,
	type Response,
} from "express";
import multer from "multer";
import { ApiError, invalid } from "@lidlift/core/http/api-error";
import type { Route } from "@lidlift/core/http/define-route";
import { tooLarge } from "@lidlift/core/http/too-large";
import { limits } from "@lidlift/core/limits";
import { createTempFile } from "../temp-files";
import { STALL_TIMEOUT_MS } from "./stall-timeout";

/** A temporary file, which is deleted once the request is answered. */
export type UploadedFile = Pick<
	Express.Multer.File,
	"path" | "size" | "originalname"
>;

interface ParserError {
	code?: string;
	type?: string;
	syscall?: string;
}

const MAX_TEXT_FIELDS = 20;

const jsonParser = express.json({ limit: limits.jsonBytes });
const formParser = express.urlencoded({ limit: limits.jsonBytes });

// multer's own files are world-readable, and it keeps the mode of one that exists.
const tempFileStorage = multer.diskStorage({
	filename(_request, _file, callback) {
		try {
			callback(null, basename(createTempFile()));
		} catch (error) {
			callback(error as Error, "");
		}
	},
});

/** Resolves to the error that `parser` passes to `next`, if any. */
function runParser(
	parser: RequestHandler,
	request: Request,
	response: Response,
): Promise<ParserError | undefined> {
	return new Promise((resolve) =>
		parser(request, response, (error) => resolve(error as never)),
	);
}

async function readJsonBody(
	request: Request,
	response: Response,
): Promise<void> {
	// The parser skips other media types, so a PATCH would succeed without applying its fields.
	const isEmpty = request.get("Content-Length") === "0";
	if (!isEmpty && request.is("json") === false) {
		throw new ApiError(
			415,
			"unsupported_type",
			"Send the request as JSON, with Content-Type: application/json",
		);
	}
	const error = await runParser(jsonParser, request, response);
	if (error?.type === "entity.too.large")
		throw tooLarge("A request", limits.jsonBytes);
	if (error) throw invalid("The request is not valid JSON");
}

async function readFormBody(
	request: Request,
	response: Response,
): Promise<void> {
	if (await runParser(formParser, request, response))
		throw invalid("The request is not a valid form");
}

async function readMultipartBody(
	{ label, maxBytes }: NonNullable<Route["file"]>,
	request: Request,
	response: Response,
): Promise<void> {
	if (Number(request.get("Content-Length")) > maxBytes + limits.jsonBytes)
		throw tooLarge(label, maxBytes);
	const multipartParser = multer({
		storage: tempFileStorage,
		defParamCharset: "utf8",
		limits: {
			fileSize: maxBytes,
			fields: MAX_TEXT_FIELDS,
			fieldNestingDepth: 0,
		},
	}).single("file");
	// multer would wait for the events of a request that ended in the queue.
	if (request.destroyed) throw invalid("The upload was cancelled");
	request.setTimeout(STALL_TIMEOUT_MS);
	const error = await runParser(multipartParser, request, response);
	request.setTimeout(0);
	if (error?.code === "LIMIT_FILE_SIZE") throw tooLarge(label, maxBytes);
	// A file system error, such as ENOSPC, is a server error that the client may retry.
	if (error?.syscall) throw error;
	if (error)
		throw invalid(
			'The upload could not be read. Send one file, in the field "file".',
		);
}

export async function readBody(
	{ body, file, form }: Route,
	request: Request,
	response: Response,
): Promise<void> {
	// A route without a body ignores other media types, such as the form that a one-click unsubscribe posts.
	if (!body && !file && !request.is("json")) return;
	if (form && request.is("urlencoded")) return readFormBody(request, response);
	return file && request.is("multipart")
		? readMultipartBody(file, request, response)
		: readJsonBody(request, response);
}

/** React Native's FormData percent-encodes file names. Browsers do not, so a name may hold a bare "%". */
function decodeFileName(fileName: string): string {
	try {
		return decodeURIComponent(fileName);
	} catch {
		return fileName;
	}
}

export function requireFile(file: UploadedFile | undefined): UploadedFile {
	if (!file) throw invalid("Choose a file");
	return { ...file, originalname: decodeFileName(file.originalname) };
}
