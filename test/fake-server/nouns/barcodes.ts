import { notFound } from "@lidlift/core/http/api-error";
import { scanRoutes } from "@lidlift/core/scan/routes";
import { handle, type Caller } from "../handle";
import { gameAsSeenBy, requireVisibleGame, resolveGameId } from "../visibility";
import { perWorld } from "../world";

/** Game ids by barcode and then by voter id, oldest vote first. */
const getVotesByCode = perWorld(() => new Map<string, Map<string, string>>());

function readVotes({ world }: Caller, code: string) {
	return new Map(
		[...(getVotesByCode(world).get(code) ?? [])].map(([voterId, gameId]) => [
			voterId,
			resolveGameId(world, voterId, gameId),
		]),
	);
}

function findMajorityGameId(caller: Caller, votes: Map<string, string>) {
	const gameIds = [...votes.values()].filter(
		(id) => !gameAsSeenBy(caller, id).isManual,
	);
	const countVotes = (gameId: string) =>
		gameIds.filter((id) => id === gameId).length;
	return [...gameIds].sort((a, b) => countVotes(b) - countVotes(a))[0];
}

export const barcodeEndpoints = [
	handle(scanRoutes.findBarcode, ({ params, ...caller }) => {
		const votes = readVotes(caller, params.code);
		const gameId =
			votes.get(caller.viewer.id) ?? findMajorityGameId(caller, votes);
		if (!gameId) throw notFound("Barcode");
		return gameAsSeenBy(caller, gameId);
	}),
	handle(scanRoutes.linkBarcode, ({ params, body, ...caller }) => {
		const game = requireVisibleGame(caller, body.gameId);
		if (game.isManual && !game.isMine) throw notFound("Game");
		const votesByCode = getVotesByCode(caller.world);
		const votes = votesByCode.get(params.code) ?? new Map();
		// A changed vote counts as the newest.
		if (votes.get(caller.viewer.id) !== game.id) votes.delete(caller.viewer.id);
		votesByCode.set(params.code, votes.set(caller.viewer.id, game.id));
		return game;
	}),
];
