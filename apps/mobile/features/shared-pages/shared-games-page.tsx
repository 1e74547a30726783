import { use, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import type {
	SharedGame,
	SharedGameList,
} from "@lidlift/core/shared-pages/schemas";
import {
	describeSharedGame,
	sortSharedGames,
} from "@lidlift/core/shared-pages/shared-games";
import {
	filtersFromParams,
	filtersToParams,
} from "@lidlift/core/shelf/filter-params";
import { applyFilters } from "@lidlift/core/shelf/filters";
import { countGames } from "@lidlift/core/shelf/game-groups";
import { nameMatcher } from "@lidlift/core/shelf/name-matcher";
import { countTags } from "@lidlift/core/shelf/tag-counts";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SearchField } from "@lidlift/ui/search-field";
import { Text } from "@lidlift/ui/text";
import { BggCredit } from "@/features/games/bgg-credit";
import { GameRow } from "@/features/games/game-row";
import { LINK_KINDS } from "@/features/links/link-kinds";
import { PublicScreen, useSignInHref } from "@/features/links/public-screen";
import { getFirstName } from "@/features/people/first-name";
import { FilterBar } from "@/features/shelf/filter-bar";
import { UnknownNote } from "@/features/shelf/unknown-note";
import { SessionContext } from "@/lib/session";
import { useUrlParams } from "@/lib/use-url-params";
import { SharedGameSheet } from "./shared-game-sheet";

function describeCounts(items: readonly SharedGame[]): string {
	const { games, expansions } = countGames(items);
	return expansions > 0
		? `${plural(games, "game")} · ${plural(expansions, "expansion")}`
		: plural(games, "game");
}

function VisitorAction({ owner }: { owner: PublicProfile }): ReactNode {
	const session = use(SessionContext);
	const signInHref = useSignInHref();

	function getAction() {
		if (!session)
			return {
				message: "See which games you both own.",
				label: "Join or sign in",
				href: signInHref,
			};
		if (session.profile.id === owner.id)
			return {
				message: "This is what visitors see.",
				label: "Manage links",
				href: "/links",
			};
		return {
			message: `Compare shelves with ${getFirstName(owner)}.`,
			label: "Open profile",
			href: `/u/${owner.handle}`,
		};
	}

	const { message, ...buttonProps } = getAction();
	return (
		<>
			<Text variant="muted" className="flex-1">
				{message}
			</Text>
			<Button variant="primary" {...buttonProps} />
		</>
	);
}

function FilteredGames({ items }: { items: SharedGame[] }): ReactNode {
	const [params, setParams] = useUrlParams();
	const [openItem, setOpenItem] = useState<SharedGame>();
	const sortedItems = useMemo(() => sortSharedGames(items), [items]);
	const tags = useMemo(() => countTags(items), [items]);
	const query = typeof params.q === "string" ? params.q : "";
	const filters = useMemo(() => filtersFromParams(params), [params]);
	const { matches, unknown } = useMemo(() => {
		const matchesName = nameMatcher(query);
		return applyFilters(
			sortedItems.filter(({ game }) => matchesName(game)),
			filters,
		);
	}, [sortedItems, query, filters]);

	function clearFilters() {
		setParams({ ...filtersToParams({}), q: undefined });
	}

	return (
		<>
			<SearchField
				label="Search these games"
				value={query}
				onChangeText={(text) => setParams({ q: text || undefined })}
			/>
			<FilterBar
				filters={filters}
				tags={tags.length > 0 ? tags : undefined}
				onChange={(changed) => setParams(filtersToParams(changed))}
				onClear={clearFilters}
				activeToggleCount={0}
			/>
			<ScreenList
				// A changed filter starts at the top.
				key={JSON.stringify([query, filters])}
				data={matches}
				renderItem={({ item }) => (
					<GameRow
						game={item.game}
						note={describeSharedGame(item)}
						noteTone="accent"
						onPress={() => setOpenItem(item)}
					/>
				)}
				ListHeaderComponent={
					<View aria-live="polite" className="gap-1">
						<Text variant="label">{describeCounts(matches)}</Text>
						<UnknownNote count={unknown} filters={filters} />
					</View>
				}
				ListEmptyComponent={
					<EmptyState icon="filter-off-outline" title="No games match">
						<Button label="Show all games" onPress={clearFilters} />
					</EmptyState>
				}
				ListFooterComponent={
					matches.some(({ game }) => game.externalId) ? <BggCredit /> : null
				}
			/>
			{openItem && (
				<SharedGameSheet
					item={openItem}
					onClose={() => setOpenItem(undefined)}
				/>
			)}
		</>
	);
}

export function SharedGamesPage({ list }: { list: SharedGameList }): ReactNode {
	const { kind, owner, items } = list;
	const title = `${getFirstName(owner)}'s ${kind}`;
	return (
		<PublicScreen
			title={title}
			hasHeading
			footer={<VisitorAction owner={owner} />}
		>
			<View>
				<Text variant="title" level={1} numberOfLines={2}>
					{title}
				</Text>
				<Text variant="muted" numberOfLines={1}>
					{owner.displayName} · @{owner.handle}
				</Text>
			</View>
			{items.length > 0 ? (
				<FilteredGames items={items} />
			) : (
				<EmptyState
					icon={LINK_KINDS[kind].icon}
					title="No games here yet"
					message={`This link always shows the current ${kind}, so look again later.`}
				/>
			)}
		</PublicScreen>
	);
}
