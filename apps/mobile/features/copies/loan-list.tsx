import type { ReactNode } from "react";
import {
	describeLoanDates,
	getBorrowerName,
} from "@lidlift/core/loans/describe-loan";
import { indexOpenLoans, isOverdue } from "@lidlift/core/loans/open-loans";
import { compareText } from "@lidlift/core/names";
import { Button } from "@lidlift/ui/button";
import { Cover } from "@lidlift/ui/cover";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ListRow } from "@lidlift/ui/list-row";
import { ScreenList } from "@lidlift/ui/screen-list";
import { Text } from "@lidlift/ui/text";
import { useLoanActions } from "@/features/loans/use-loan-actions";
import { useLibrary } from "@/lib/library/use-library";
import { useToday } from "@/lib/use-today";
import { joinGames } from "./join-games";

/** Open loans, the oldest first. */
export function LoanList(): ReactNode {
	const today = useToday();
	const { loans, games, people, guests } = useLibrary();
	const { markReturned } = useLoanActions();
	const openLoans = [...indexOpenLoans(loans).values()]
		.flat()
		.sort((a, b) => compareText(a.lentOn, b.lentOn));
	return (
		<ScreenList
			data={joinGames(openLoans, games)}
			renderItem={({ item: { game, ...loan } }) => (
				<ListRow
					href={`/games/${game.id}`}
					title={game.name}
					trailing={false}
					leading={<Cover name={game.name} url={game.coverUrl} size={48} />}
					subtitle={
						<>
							<Text
								variant="muted"
								tone="win"
							>{`Lent to ${getBorrowerName(loan, { people, guests })}`}</Text>
							<Text
								variant="muted"
								tone={isOverdue(loan, today) ? "danger" : "muted"}
							>
								{describeLoanDates(loan, today)}
							</Text>
						</>
					}
					actions={
						<Button
							label="Returned"
							aria-label={`Returned: ${game.name}`}
							size="small"
							onPress={() => markReturned(game, loan)}
						/>
					}
				/>
			)}
			ListEmptyComponent={
				<EmptyState
					icon="account-arrow-right-outline"
					title="Everything is home"
					message="To lend a game, open it and tap Lend."
				/>
			}
		/>
	);
}
