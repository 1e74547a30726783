import { today, type Day } from "@lidlift/core/days";
import type { Game } from "@lidlift/core/games/schemas";
import type { Loan } from "@lidlift/core/loans/collection";
import { showToast } from "@lidlift/ui/lib/toast";
import { newId } from "@/lib/library/new-id";
import { useEdit } from "@/lib/library/use-edit";
import { toastFailure } from "@/lib/toast-failure";

/** With neither id, it is a new guest. */
export type Borrower = Pick<Loan, "borrowerId" | "guestId" | "borrowerName">;

interface LoanActions {
	lendGame: (
		game: Game,
		borrower: Borrower,
		dueOn: Day | null,
	) => Promise<void>;
	markReturned: (game: Game, loan: Loan) => Promise<void>;
}

export function useLoanActions(): LoanActions {
	const edit = useEdit();

	async function createGuest(name: string): Promise<string> {
		const id = newId();
		await edit("createGuest", { body: { id, name } });
		return id;
	}

	function setReturnedOn({ id }: Loan, returnedOn: Day | null) {
		return toastFailure(
			edit("updateLoan", { params: { id }, body: { returnedOn } }),
		);
	}

	return {
		async lendGame(game, borrower, dueOn) {
			const id = newId();
			const isNewGuest = !borrower.borrowerId && !borrower.guestId;
			const guestId = isNewGuest
				? await createGuest(borrower.borrowerName)
				: borrower.guestId;
			await edit("createLoan", {
				body: {
					...borrower,
					id,
					guestId,
					gameId: game.id,
					lentOn: today(),
					dueOn,
				},
			});
			showToast(`Lent ${game.name} to ${borrower.borrowerName}`, {
				onUndo: () => toastFailure(edit("deleteLoan", { params: { id } })),
			});
		},
		async markReturned(game, loan) {
			if (await setReturnedOn(loan, today()))
				showToast(`${game.name} is back`, {
					onUndo: () => setReturnedOn(loan, null),
				});
		},
	};
}
