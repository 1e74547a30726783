import { limits, MEGABYTE } from "@lidlift/core/limits";
import { invalid, Refusal } from "@lidlift/core/refusal";
import type { Route } from "@lidlift/core/routes/define-route";
import { formatCount } from "@lidlift/core/words";
import express, {
	type Request,
	type RequestHandler,
	type Response,
} from "express";
import multer from "multer";
import { tmpdir } from "node:os";

/** A temporary file, which is deleted once the request is answered. */
export type UploadedFile = Pick<
	Express.Multer.File,
	"path" | "size" | "originalname"
>;

const readJson = express.json({ limit: limits.jsonBytes });

function tooLarge(label: string, maxBytes: number): Refusal {
	return new Refusal(
		413,
		"too_large",
		`${label} can be at most ${formatCount(maxBytes / MEGABYTE)} MB`,
	);
}

function failureOf(
	middleware: RequestHandler,
	request: Request,
	response: Response,
): Promise<{ code?: string; type?: string; syscall?: string } | undefined> {
	return new Promise((resolve) =>
		middleware(request, response, (error) => resolve(error as never)),
	);
}

export async function readBody(
	{ file }: Route,
	request: Request,
	response: Response,
): Promise<void> {
	if (!file || !request.is("multipart")) {
		const failure = await failureOf(readJson, request, response);
		if (failure?.type === "entity.too.large")
			throw tooLarge("A request", limits.jsonBytes);
		if (failure) throw invalid("The request is not valid JSON");
		return;
	}
	if (
		Number(request.get("Content-Length")) >
		file.maxBytes + limits.jsonBytes
	) {
		throw tooLarge(file.label, file.maxBytes);
	}
	const readUpload = multer({
		dest: tmpdir(),
		defParamCharset: "utf8",
		limits: { fileSize: file.maxBytes, fields: 20 },
	}).single("file");
	const failure = await failureOf(readUpload, request, response);
	if (failure?.code === "LIMIT_FILE_SIZE")
		throw tooLarge(file.label, file.maxBytes);
	// A full disk is our fault, and worth a retry.
	if (failure?.syscall) throw failure;
	if (failure)
		throw invalid(
			'The upload could not be read. Send one file, in the field "file".',
		);
}

export function requireFile(file: UploadedFile | undefined): UploadedFile {
	if (!file) throw invalid("Choose a file");
	return file;
}
