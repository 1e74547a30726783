import express from "express";
import type { SettingsSource } from "@lidlift/env/settings";
import { listenLocally } from "../listen-locally";
import {
	answerCall,
	type BggAnswer,
	type BggCall,
	type BggSite,
} from "./answer-call";
import { makeSampleData } from "./sample-data";

const TOKEN = "stand-in-token";

/** An answer of its own, "drop" to cut the connection, or nothing to let the call through. */
type Interception = BggAnswer | "drop" | undefined;

export interface BggStandIn extends BggSite {
	/** What points a server at it. */
	settings: SettingsSource;
	calls: BggCall[];
	/** Sees every call first. To be slow, it takes its time. */
	intercept?: (call: BggCall) => Interception | Promise<Interception>;
	close(): Promise<void>;
}

/** A local BoardGameGeek XML API2 that knows the starter games, a few more, and the users "hobbyist" and "newcomer". */
export async function startBgg(): Promise<BggStandIn> {
	const app = express();
	const { url, close } = await listenLocally(app);
	const standIn: BggStandIn = {
		...makeSampleData(),
		built: new Set(),
		calls: [],
		settings: {
			BGG_API_URL: `${url}/xmlapi2/`,
			BGG_API_TOKEN: TOKEN,
			BGG_REQUEST_GAP_MS: "50",
		},
		close,
	};

	app.get("/xmlapi2/:resource", async (request, response) => {
		const call = {
			resource: request.params.resource,
			query: new URL(request.url, url).searchParams,
		};
		standIn.calls.push(call);
		const answer: Interception =
			request.get("Authorization") === `Bearer ${TOKEN}`
				? ((await standIn.intercept?.(call)) ?? answerCall(standIn, call))
				: { status: 401, body: "Unauthorized" };
		if (answer === "drop") return void response.destroy();
		response
			.status(answer.status)
			.set(answer.headers ?? {})
			.type(answer.body.startsWith("<") ? "text/xml" : "text/plain")
			.send(answer.body);
	});
	return standIn;
}
