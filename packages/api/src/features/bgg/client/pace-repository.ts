import { setTimeout as sleep } from "node:timers/promises";
import type { Context } from "../../../context";

// Every time here is the database's, as the clocks of two server machines may differ.
const SPAN = "$ms * interval '1 millisecond'";

function millisecondsUntil(time: string): string {
	return `greatest(0, ceil(extract(epoch FROM ${time} - clock_timestamp()) * 1000))::float8`;
}

/** Joins the line of calls that people are waiting for, and gives the wait until this one is due. */
async function bookTurn({ db, settings }: Context): Promise<number> {
	const [turn] = await db.query<{ wait: number }>(
		`UPDATE bgg_pace SET booked_until = greatest(booked_until, next_call_at, clock_timestamp()) + ${SPAN}
		RETURNING ${millisecondsUntil(`booked_until - ${SPAN}`)} AS wait`,
		{ ms: settings.BGG_REQUEST_GAP_MS },
	);
	return turn?.wait ?? 0;
}

/** Gives 0 if the turn is ours, or else the wait before it can be. */
async function claimTurn(
	{ db, settings }: Context,
	inBackground: boolean,
): Promise<number> {
	const freeAt = inBackground
		? "greatest(next_call_at, booked_until)"
		: "next_call_at";
	const [missed] = await db.query<{ wait: number }>(
		`WITH claimed AS (
			UPDATE bgg_pace SET next_call_at = clock_timestamp() + ${SPAN}
			WHERE ${freeAt} <= clock_timestamp() RETURNING true
		)
		SELECT ${millisecondsUntil(freeAt)} + 1 AS wait FROM bgg_pace WHERE NOT EXISTS (SELECT FROM claimed)`,
		{ ms: settings.BGG_REQUEST_GAP_MS },
	);
	return missed?.wait ?? 0;
}

/** Keeps calls apart across all jobs and processes. Background calls get only the turns that nobody booked. */
export async function waitForTurn(
	context: Context,
	signal: AbortSignal,
	inBackground = false,
): Promise<void> {
	let wait = inBackground ? 0 : await bookTurn(context);
	do {
		await sleep(wait, undefined, { signal });
		wait = await claimTurn(context, inBackground);
	} while (wait > 0);
}

/** Nobody calls for this long. The booked turns move back with the next one. */
export async function holdCalls({ db }: Context, ms: number): Promise<void> {
	await db.query(
		`UPDATE bgg_pace
		SET next_call_at = now() + ${SPAN}, booked_until = booked_until + (now() + ${SPAN} - next_call_at)
		WHERE next_call_at < now() + ${SPAN}`,
		{ ms },
	);
}
