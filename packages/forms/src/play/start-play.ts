import {
	findPlayCampaign,
	listCampaignPlays,
} from "@lidlift/core/campaigns/campaign-plays";
import { today } from "@lidlift/core/days";
import type { Game } from "@lidlift/core/games/schemas";
import { GuestIndex } from "@lidlift/core/guests/guest-index";
import type { Library } from "@lidlift/core/library";
import { limits } from "@lidlift/core/limits";
import { profilePlayer, toGuestPlayer } from "@lidlift/core/plays/seats";
import {
	getUsualSheet,
	type FindReadySheet,
} from "@lidlift/core/score-sheets/usual-sheet";
import { continueCampaign } from "./campaign-steps";
import { blankValues, type PlayValues } from "./play-values";
import { seatLineUp } from "./player-steps";

interface PlaySetup {
	game: Game;
	expansions: Game[];
	/** Ids that are not accepted friends are ignored. */
	friendIds: readonly string[];
	/** Unknown ids are ignored. */
	guestIds?: readonly string[];
	guestNames: readonly string[];
	place?: string;
	/** Today by default. */
	playedOn?: string;
	/** Ignored unless it is a campaign of `game`. */
	campaignId?: string;
	findReadySheet?: FindReadySheet;
}

/** Returns the form values of a new play, with the game's usual score sheet and the logger as first player. */
export function startPlay(
	library: Library,
	{
		game,
		expansions: presetExpansions,
		friendIds,
		guestIds = [],
		guestNames,
		place = "",
		playedOn = today(),
		campaignId,
		findReadySheet,
	}: PlaySetup,
	createId: () => string,
): PlayValues {
	const { account, people, guests } = library;
	const loggerId = account.profile.id;
	const guestIndex = new GuestIndex(guests.values());
	const players = [
		profilePlayer(loggerId),
		...friendIds.filter((id) => people.get(id)?.isFriend).map(profilePlayer),
		...guestIds
			.flatMap((id) => guestIndex.findById(id) ?? [])
			.map(toGuestPlayer),
		...guestNames.map((name) =>
			toGuestPlayer(guestIndex.findByName(name) ?? { name }),
		),
	].slice(0, limits.playersPerPlay);
	const campaign = findPlayCampaign(
		{ campaignId: campaignId ?? null, createdBy: loggerId, gameId: game.id },
		library,
	);
	const previousPlay = campaign && listCampaignPlays(campaign, library)[0];
	const expansions =
		previousPlay?.expansionIds.flatMap((id) => library.games.get(id) ?? []) ??
		presetExpansions;
	const sheet = getUsualSheet(library, game, expansions, findReadySheet);
	const blank = blankValues(createId(), game, sheet, playedOn);
	const values = {
		...blank,
		...seatLineUp(players, createId)(blank),
		expansions,
		place,
	};
	return campaign
		? { ...values, ...continueCampaign(campaign, library, createId)(values) }
		: values;
}
