import { useQuery } from "@tanstack/react-query";
import { useMemo, type ReactNode } from "react";
import { exportedGames } from "@lidlift/core/export/exported-games";
import { exportedPlay } from "@lidlift/core/export/exported-play";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Columns } from "@lidlift/ui/columns";
import { Notice } from "@lidlift/ui/notice";
import { Screen } from "@lidlift/ui/screen";
import { Text } from "@lidlift/ui/text";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { useLibrary } from "@/lib/library/use-library";
import { useOnline } from "@/lib/library/use-online";
import { useSyncStatus } from "@/lib/library/use-sync-status";
import { ExportCard } from "./export-card";
import { partCountQuery } from "./part-count-query";
import { SheetPreview } from "./sheet-preview";

const PREVIEW_ROWS = 3;

function QueueNotices(): ReactNode {
	const { waiting, refused } = useSyncStatus();
	const online = useOnline();
	const queued =
		waiting > 0
			? `, with ${plural(waiting, "edit")} still waiting to sync`
			: "";
	return (
		<>
			{!online && (
				<Notice
					icon="cloud-off-outline"
					title="You're offline"
					message={`Games and plays are exported from this device${queued}. The zip needs a connection.`}
				/>
			)}
			{refused > 0 && (
				<Notice
					tone="danger"
					message={`${plural(refused, "edit")} couldn't sync, and won't be in any export until settled.`}
				>
					<Button label="Review" size="small" href="/sync" />
				</Notice>
			)}
		</>
	);
}

function Files(): ReactNode {
	const library = useLibrary();
	const online = useOnline();
	const { data: partCount = 1 } = useQuery({
		...partCountQuery,
		enabled: online,
	});
	const games = useMemo(() => exportedGames(library), [library]);
	const seats = library.plays
		.slice(0, PREVIEW_ROWS)
		.map((play) => exportedPlay(play, library))
		.flatMap(({ game, players }) =>
			players.map(({ name, total, outcome }) => [
				game.name,
				name,
				total,
				outcome,
			]),
		);

	return (
		<>
			<ExportCard
				kind="archive"
				icon="folder-zip-outline"
				title="Everything"
				amount={`3 files, ${plural(library.plays.filter((play) => play.photoUrl).length, "photo")}`}
				description="Both spreadsheets, all your records as JSON, and your score photos, covers and rulebooks. This is the one to keep as a backup."
				partCount={partCount}
				disabled={!online}
			>
				{partCount > 1 && (
					<Text>
						Your files are spread over {partCount} zips, so that each is small
						enough to import. Keep them all. They import in any order.
					</Text>
				)}
			</ExportCard>
			<Columns
				left={
					<ExportCard
						kind="games"
						icon="bookshelf"
						title="Games"
						amount={plural(games.length, "game")}
						description="Shelf and wishlist with tags, and your ratings, favorites and private notes, also for games off the shelf."
					>
						<SheetPreview
							rows={[
								["Name", "Status", "Rating"],
								...games
									.slice(0, PREVIEW_ROWS)
									.map(({ name, status, rating }) => [name, status, rating]),
							]}
						/>
					</ExportCard>
				}
				right={
					<ExportCard
						kind="plays"
						icon="dice-5"
						title="Plays"
						amount={plural(library.plays.length, "play")}
						description="Your own and tagged plays, a row for each player, with winners, scores by category, places, rounds and notes."
					>
						<SheetPreview
							rows={[
								["Game", "Player", "Total", "Result"],
								...seats.slice(0, PREVIEW_ROWS),
							]}
						/>
					</ExportCard>
				}
			/>
		</>
	);
}

export function ExportScreen(): ReactNode {
	return (
		<Screen title="Export" backTo="/you" scroll refreshable={false}>
			<Text tone="muted">
				Your data is yours, free and at any time. Each of these files imports
				back into Lidlift.
			</Text>
			<QueueNotices />
			<PlaysLoader>
				<Files />
			</PlaysLoader>
		</Screen>
	);
}
