import { z } from "zod";
import { freeText, id } from "../field-schemas";

export const MAX_BLOCK_COUNT = 1_000;
const MAX_REPORT_DETAILS_LENGTH = 2_000;

export const reportReason = z.enum(
	["harassment", "offensive", "spam", "other"],
	"Choose a reason",
);
export type ReportReason = z.infer<typeof reportReason>;

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
	harassment: "Harassment",
	offensive: "Offensive content",
	spam: "Spam or a fake account",
	other: "Something else",
};

/** Where the reporter saw the content. */
const reportSubject = z.discriminatedUnion("kind", [
	z.object({ kind: z.enum(["profile", "request"]) }),
	z.object({ kind: z.enum(["play", "night"]), id }),
]);
export type ReportSubject = z.infer<typeof reportSubject>;

export const reportInput = z.object({
	profileId: id,
	subject: reportSubject.default({ kind: "profile" }),
	reason: reportReason,
	details: freeText("The details", MAX_REPORT_DETAILS_LENGTH).default(""),
});
export type ReportInput = z.infer<typeof reportInput>;
