import { randomUUID } from "node:crypto";
import {
	cannotLeaveOwnPlay,
	cannotTag,
	createLastCopyError,
	idTaken,
	leftThePlay,
	notYourPlay,
} from "@lidlift/core/edits/errors";
import { openLedger } from "@lidlift/core/edits/field-timestamps";
import { notFound } from "@lidlift/core/http/api-error";
import { occupantField } from "@lidlift/core/plays/participant-records";
import {
	buildPlay,
	changePlay,
	leavePlay,
	newlyTagged,
	type PlayChange,
} from "@lidlift/core/plays/play-records";
import { renameGuest } from "@lidlift/core/plays/rename-guest";
import { playRoutes } from "@lidlift/core/plays/routes";
import { handle, type Call, type Caller } from "../handle";
import { restamp } from "../restamp";
import {
	friendIdsOf,
	publicProfileOf,
	requireVisibleGame,
	visiblePlays,
} from "../visibility";

function seatOf({ world, viewer }: Caller, playId: string) {
	return world.plays
		.get(playId)
		?.value.participants.find((seat) => seat.profileId === viewer.id);
}

export function requireOwnPlay(caller: Caller, playId: string) {
	const row = caller.world.plays.get(playId);
	if (row?.value.createdBy === caller.viewer.id) return row;
	throw seatOf(caller, playId) ? notYourPlay() : notFound("Play");
}

function withVisibleGames<
	Input extends Pick<PlayChange, "gameId" | "expansionIds">,
>(caller: Caller, input: Input): Input {
	const follow = (id: string) => requireVisibleGame(caller, id).id;
	return {
		...input,
		...(input.gameId && { gameId: follow(input.gameId) }),
		...(input.expansionIds && {
			expansionIds: [...new Set(input.expansionIds.map(follow))],
		}),
	};
}

function checkTags(
	caller: Caller,
	taggedIds: string[],
	departedIds: string[] = [],
) {
	if (taggedIds.some((id) => !friendIdsOf(caller).includes(id)))
		throw cannotTag();
	if (taggedIds.some((id) => departedIds.includes(id))) throw leftThePlay();
}

function setDeleted(call: Call, playId: string, deleted: boolean) {
	const row = requireOwnPlay(call, playId);
	const ledger = openLedger(row.stamps, call.stamp);
	if (ledger.claim("deleted"))
		Object.assign(row, { deleted, stamps: ledger.stamps });
}

function removeSelfFromPlay({ world, viewer }: Caller, playId: string) {
	const row = world.plays.get(playId);
	if (row?.departedIds.includes(viewer.id)) return;
	if (row?.value.createdBy === viewer.id) throw cannotLeaveOwnPlay();
	const seat = seatOf({ world, viewer }, playId);
	if (!row || !seat) throw notFound("Play");
	const left = restamp(row, world.now(), (play, ledger) => {
		ledger.claim(occupantField(seat.id));
		return leavePlay(play, viewer.id);
	});
	world.plays.set(playId, {
		...left,
		departedIds: [...row.departedIds, viewer.id],
	});
}

export const playEndpoints = [
	handle(playRoutes.listPlays, (call) => ({
		plays: visiblePlays(call).map((play) => ({
			...play,
			taggedBy:
				play.createdBy === call.viewer.id
					? null
					: publicProfileOf(call, play.createdBy),
		})),
		nextCursor: null,
	})),
	handle(playRoutes.createPlay, ({ body, stamp, ...caller }) => {
		const { world, viewer } = caller;
		const existing = world.plays.get(body.id ?? "")?.value;
		if (existing?.createdBy === viewer.id) return existing;
		if (existing) throw idTaken();
		const value = buildPlay(
			withVisibleGames(caller, body),
			{ profileId: viewer.id, stamp },
			randomUUID,
		);
		checkTags(caller, newlyTagged(value));
		world.plays.set(value.id, {
			value,
			stamps: {},
			deleted: false,
			departedIds: [],
		});
		return value;
	}),
	handle(playRoutes.updatePlay, ({ params, body, stamp, ...caller }) => {
		const change = withVisibleGames(caller, body);
		const before = requireOwnPlay(caller, params.id);
		const after = restamp(before, stamp, (play, ledger) =>
			changePlay(play, change, ledger),
		);
		checkTags(
			caller,
			newlyTagged(after.value, before.value),
			before.departedIds,
		);
		caller.world.plays.set(params.id, after);
	}),
	handle(playRoutes.deletePlay, (call) =>
		setDeleted(call, call.params.id, true),
	),
	handle(playRoutes.restorePlay, (call) =>
		setDeleted(call, call.params.id, false),
	),
	handle(playRoutes.leavePlay, (call) =>
		removeSelfFromPlay(call, call.params.id),
	),
	handle(playRoutes.removeDuplicatePlay, ({ params, body, ...call }) => {
		const hasKeptPlay = visiblePlays(call).some(
			({ id }) => id === body.keptPlayId && id !== params.id,
		);
		if (!hasKeptPlay) throw createLastCopyError();
		if (call.world.plays.get(params.id)?.value.createdBy === call.viewer.id)
			setDeleted(call, params.id, true);
		else removeSelfFromPlay(call, params.id);
	}),
	handle(playRoutes.renameGuest, ({ world, viewer, body }) => {
		const renamed = [...world.plays.values()]
			.filter(({ value }) => value.createdBy === viewer.id)
			.map((row) => ({ ...row, value: renameGuest(row.value, body) }));
		for (const row of renamed) world.plays.set(row.value.id, row);
	}),
];
