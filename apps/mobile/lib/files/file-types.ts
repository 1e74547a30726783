/** Android's share sheet selects target apps by MIME type, and iOS's by UTI. */
export const fileTypes = {
	csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
	ics: { mimeType: "text/calendar", UTI: "com.apple.ical.ics" },
	pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
	png: { mimeType: "image/png", UTI: "public.png" },
	zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
} as const;

export interface OutputFile {
	name: string;
	type: keyof typeof fileTypes;
}
