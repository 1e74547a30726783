import { request } from "node:http";

/** Sends the start of an import's file, and never its end. */
export function startEndlessUpload(
	server: { url: string },
	{ token }: { token: string },
) {
	const upload = request(`${server.url}/api/imports`, {
		agent: false,
		method: "POST",
		headers: {
			Authorization: `Bearer ${token}`,
			"Content-Type": "multipart/form-data; boundary=b",
		},
	});
	upload.on("error", () => {});
	upload.write(
		'--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nName\nAzul',
	);
	return upload;
}
