import { ApiError } from "@lidlift/core/http/api-error";

const MESSAGES = {
	locked: "This PDF is locked with a password. Upload a copy without one.",
	damaged:
		"This file is damaged, or isn't a PDF. Download the rulebook again and upload that.",
	no_text:
		"No text could be read in this PDF. Try a sharper scan, or the publisher's own PDF.",
	too_complex:
		"This PDF holds too much to read. Look for a smaller or print-friendly version.",
};

export function unreadable(reason: keyof typeof MESSAGES): ApiError {
	return new ApiError(422, `pdf_${reason}`, MESSAGES[reason]);
}
