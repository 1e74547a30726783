// Each function takes the records that populateAccount returns.

export function getShelfPaths({ game, importJob, correctionJob, upload }) {
	return [
		"/",
		"/add-game",
		"/scan",
		`/games/${game.id}`,
		"/copies",
		"/copies?view=lent",
		"/copies?view=forTrade",
		"/import",
		`/import/${upload.uploadId}`,
		`/imports/${importJob.id}`,
		`/imports/${correctionJob.id}`,
		"/export",
	];
}

export function getPlayPaths({ game, play, campaign }) {
	return [
		"/plays",
		"/plays?view=bests",
		`/history?game=${game.id}`,
		`/plays/${play.id}`,
		`/log-play?gameId=${game.id}`,
		`/log-play?playId=${play.id}`,
		"/guests",
		"/groups",
		"/campaigns",
		`/campaigns/${campaign.id}`,
	];
}

export function getStatsPaths({ game, friend, guest, group, challenges }) {
	return [
		"/plays?view=stats",
		"/shelf-stats",
		`/games/${game.id}/stats`,
		`/players/${friend.id}`,
		`/players/${guest.id}`,
		`/league/${group.id}`,
		"/challenges",
		...challenges.map(({ id }) => `/challenges/${id}`),
	];
}

export function getFriendPaths({
	friend,
	requester,
	hostedNight,
	invitedNight,
}) {
	return [
		"/friends",
		`/friends/${friend.id}`,
		`/u/${requester.handle}`,
		"/whats-new",
		"/tonight",
		`/tonight?friend=${friend.id}`,
		"/nights",
		`/nights/${hostedNight.id}`,
		`/nights/${invitedNight.id}`,
		"/plan-night",
		`/plan-night?edit=${hostedNight.id}`,
		"/links",
		"/blocked",
	];
}

/** The screens that need a membership or may mention one. */
export function getMemberPaths({ game, rulebook }) {
	return [
		"/box-scan",
		"/rules",
		`/games/${game.id}/rules`,
		`/games/${game.id}/guide`,
		`/rulebooks/${rulebook.id}`,
		"/you",
		"/household",
		"/membership",
		"/settings",
		"/sync",
		"/about",
		"/no-such-screen",
	];
}

export function getSignedOutPaths({ links, hostedNight, unsubscribeToken }) {
	return [
		"/sign-in",
		...[...links, hostedNight].map(({ token }) => `/s/${token}`),
		"/s/no-such-token",
		`/unsubscribe/${unsubscribeToken}`,
	];
}
