import type { ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { isOverruled, isTieBroken } from "@lidlift/core/plays/derive-result";
import type { Play } from "@lidlift/core/plays/schemas";
import { describeOutcome } from "@lidlift/core/stats/describe-result";
import { Card } from "@lidlift/ui/card";
import { GameHeading } from "@/features/games/game-heading";
import { useLibrary } from "@/lib/library/use-library";
import { Fact } from "./play-facts";
import { Standings } from "./standings";

export function ResultCard({
	play,
	game,
}: {
	play: Play;
	game: Game;
}): ReactNode {
	const { account, people } = useLibrary();
	const caption = [
		game.name,
		play.variant,
		play.durationMin && `${play.durationMin} min`,
	];
	return (
		<Card className="gap-3 p-4">
			<GameHeading
				game={game}
				coverSize={64}
				title={describeOutcome(play, people, account.profile.id)}
				caption={caption.filter(Boolean).join(" · ")}
			/>
			<Standings play={play} />
			<ResultRemarks play={play} />
		</Card>
	);
}

/** Explains a winner that the scores alone do not give. */
export function ResultRemarks({ play }: { play: Play }): ReactNode {
	return (
		<>
			{isOverruled(play) && (
				<Fact
					icon="gavel"
					text="Result overruled: it doesn't follow the scores"
				/>
			)}
			{isTieBroken(play) && (
				<Fact icon="scale-balance" text="Won on a tie-break" />
			)}
		</>
	);
}
