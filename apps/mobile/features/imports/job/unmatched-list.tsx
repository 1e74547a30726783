import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type {
	ImportJob,
	UnmatchedGame,
} from "@lidlift/core/imports/job-schemas";
import { Button } from "@lidlift/ui/button";
import { Cover } from "@lidlift/ui/cover";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { LinkGameSheet } from "@/features/games/link-game-sheet";
import { PagedList } from "./paged-list";

function UnmatchedRow({ game }: { game: UnmatchedGame }): ReactNode {
	const [isLinking, setIsLinking] = useState(false);
	// A link is a queued edit, so the job reports it only after the next sync.
	const [queuedLinkName, setQueuedLinkName] = useState<string | null>(null);
	const linkedName = game.linkedTo ?? queuedLinkName;
	return (
		<>
			<ListRow
				leading={<Cover name={linkedName ?? game.name} size={40} />}
				title={game.name}
				subtitle={linkedName ? `Linked to ${linkedName}` : game.reason}
				actions={
					linkedName ? (
						<Icon name="check" tone="friend" />
					) : (
						<Button
							label="Link"
							aria-label={`Link ${game.name}`}
							size="small"
							onPress={() => setIsLinking(true)}
						/>
					)
				}
			/>
			{isLinking && (
				<LinkGameSheet
					game={{ id: game.gameId, name: game.name }}
					onLinked={(catalogGame) => setQueuedLinkName(catalogGame.name)}
					onClose={() => setIsLinking(false)}
				/>
			)}
		</>
	);
}

export function UnmatchedList({ job }: { job: ImportJob }): ReactNode {
	const { unmatchedGames, unmatchedCount } = job;
	if (unmatchedCount === 0) return null;
	return (
		<View>
			<SectionLabel>Unmatched games</SectionLabel>
			<Text variant="muted" className="py-2">
				These were added as your own games, with their plays and ratings. They
				work as they are. Link one to get the catalog's details and expansions.
			</Text>
			<PagedList
				items={unmatchedGames}
				omittedCount={unmatchedCount - unmatchedGames.length}
				renderItem={(game) => <UnmatchedRow key={game.gameId} game={game} />}
			/>
		</View>
	);
}
