import { selectCurrentGameId } from "../games/redirect-repository";

/** Joins the game of a row `r` as `g`. */
export const JOIN_GAME = "JOIN games g ON g.id = r.game_id";

export const ABOUT_GAME = `g.id AS "gameId", json_build_object('name', g.name, 'coverUrl', g.cover_url) AS game`;

/** The query binds `$viewerId` and `$gameId`, which is null for all games. */
export const IS_OF_GAME = `($gameId::uuid IS NULL OR g.id IN ($gameId, ${selectCurrentGameId("$gameId")}))`;
