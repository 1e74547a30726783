import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { once } from "node:events";
import { request, type ClientRequest } from "node:http";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { STALL_TIMEOUT_MS } from "@lidlift/api/http/stall-timeout";
import { scanRoutes } from "@lidlift/core/scan/routes";
import { download, unzip } from "../support/exports";
import { shelfOf } from "../support/records";
import { useTestServer } from "../support/use-test-server";
import { lockTable } from "./support/lock-table";
import { startEndlessUpload } from "./support/start-endless-upload";

/** More than an account may run at once. */
const TRANSFER_COUNT = 8;

const server = useTestServer();
let ana;

beforeEach(async () => {
	ana = await server.newPerson();
});

/** The server refuses a non-member's scan as soon as it has read the body. */
function uploadBoxPhoto(person) {
	return person
		.call(scanRoutes.scanBox, { file: new File([], "box.jpg") })
		.catch(({ status }) => status);
}

/** Resolves once the server has received the requests, because it has then served a later one. */
async function startRequests(startRequest: () => ClientRequest) {
	const requests = Array.from({ length: TRANSFER_COUNT }, startRequest);
	await Promise.all(
		requests.map(async (started) => {
			const [socket] = await once(started, "socket");
			await once(socket, "connect");
		}),
	);
	await shelfOf(ana);
	return { disconnect: () => requests.forEach((started) => started.destroy()) };
}

function startExport() {
	return request(`${server.url}/api/export/lidlift.zip`, {
		agent: false,
		headers: { Authorization: `Bearer ${ana.token}` },
	})
		.on("error", () => {})
		.end();
}

test("queues an account's upload behind its unfinished ones, but not another account's", async () => {
	const uploads = await startRequests(() => startEndlessUpload(server, ana));
	const queuedUpload = uploadBoxPhoto(ana);
	const otherUpload = server.newPerson().then(uploadBoxPhoto);

	const firstUploader = await Promise.race([
		queuedUpload.then(() => "ana"),
		otherUpload.then(() => "other"),
	]);
	uploads.disconnect();

	expect(firstUploader).toBe("other");
	expect(await queuedUpload).toBe(402);
});

test("disconnects stalled uploads, which lets the queued one start", async () => {
	const sockets = [];
	const collectSocket = ({ request: { url }, socket }) =>
		url === "/api/imports" && sockets.push(socket);
	subscribe("http.server.request.start", collectSocket);
	onTestFinished(
		() => void unsubscribe("http.server.request.start", collectSocket),
	);
	const uploads = await startRequests(() => startEndlessUpload(server, ana));
	onTestFinished(uploads.disconnect);
	// Fake timers do not reach a socket's, so each timeout that the server sets is shortened.
	const intervalId = setInterval(() => {
		for (const socket of sockets)
			if (socket.timeout === STALL_TIMEOUT_MS) socket.setTimeout(1);
	}, 10);
	onTestFinished(() => clearInterval(intervalId));

	expect(await uploadBoxPhoto(ana)).toBe(402);
});

test("runs two of an account's exports at a time", async () => {
	const lock = await lockTable(server, "play_photos", "ACCESS EXCLUSIVE");
	const downloads = await startRequests(startExport);
	await expect.poll(lock.countBlockedQueries).toBeGreaterThanOrEqual(2);
	await shelfOf(ana);

	expect(await lock.countBlockedQueries()).toBe(2);
	downloads.disconnect();
});

test("exports after the account's earlier downloads were disconnected", async () => {
	const lock = await lockTable(server, "play_photos", "ACCESS EXCLUSIVE");
	const downloads = await startRequests(startExport);
	downloads.disconnect();
	await lock.release();

	const files = await unzip(await download(ana, "exportEverything"));
	expect(Object.keys(files)).toContain("lidlift.json");
});
