import type { ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { listNames } from "../statuses";
import { FirstGame } from "./first-game";
import type { ViewedShelf } from "./use-shelf-view";

export function NoMatches({
	shelf: { view, listed, showAll },
}: {
	shelf: ViewedShelf;
}): ReactNode {
	const query = view.query.trim();
	if (listed.length > 0) {
		return (
			<EmptyState
				icon="filter-off-outline"
				title="No games match"
				message={`Nothing on ${listNames[view.status]} fits all of that.`}
			>
				<Button label="Show all games" onPress={showAll} />
				{query !== "" && (
					<Button
						label="Search the catalog"
						icon="magnify"
						href={`/add-game?${new URLSearchParams({ list: view.status, q: query })}`}
					/>
				)}
			</EmptyState>
		);
	}
	if (view.status === "owned") return <FirstGame />;
	return (
		<EmptyState
			icon="heart-outline"
			title="Your wishlist is empty"
			message="Keep the games and expansions you'd like to own here. Friends don't see it."
		>
			<Button
				label="Find a game"
				icon="magnify"
				href="/add-game?list=wishlist"
			/>
		</EmptyState>
	);
}
