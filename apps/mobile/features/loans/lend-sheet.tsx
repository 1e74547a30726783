import { useState, type ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { foldName } from "@lidlift/core/names";
import type { Guest } from "@lidlift/core/plays/guests";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { ListRow } from "@lidlift/ui/list-row";
import { PersonPickerSheet } from "@/features/people/person-picker-sheet";
import { useFriends } from "@/features/people/use-friends";
import { useGuests } from "@/features/people/use-guests";
import { useCollection } from "@/lib/library/use-collection";
import { DueDateSheet } from "./due-date-sheet";
import { useLoanActions, type Borrower } from "./use-loan-actions";

function toBorrower(person: PublicProfile | Guest): Borrower {
	return "handle" in person
		? { borrowerId: person.id, guestId: null, borrowerName: person.displayName }
		: {
				borrowerId: null,
				guestId: person.id ?? null,
				borrowerName: person.name,
			};
}

/** Guests by play count, then those who have only borrowed. */
function useBorrowerGuests(): Guest[] {
	const players = useGuests();
	const playerIds = new Set(players.map(({ id }) => id));
	const others = useCollection("guests")
		.filter(({ id }) => !playerIds.has(id))
		.map(({ id, name }) => ({
			key: id,
			id,
			name,
			playCount: 0,
			lastPlayedOn: null,
		}));
	return [...players, ...others];
}

export function LendSheet({
	game,
	onClose,
}: {
	game: Game;
	onClose: () => void;
}): ReactNode {
	const { lendGame } = useLoanActions();
	const friends = useFriends();
	const guests = useBorrowerGuests();
	const [borrower, setBorrower] = useState<Borrower>();

	function renderNewGuestRow(name: string) {
		if (
			!name ||
			guests.some((guest) => foldName(guest.name) === foldName(name))
		)
			return null;
		return (
			<ListRow
				icon="account-plus-outline"
				title={`Lend to “${name}”`}
				subtitle="A new guest"
				onPress={() =>
					setBorrower({ borrowerId: null, guestId: null, borrowerName: name })
				}
			/>
		);
	}

	return borrower ? (
		<DueDateSheet
			title={`Lend ${game.name}`}
			saveLabel={`Lend to ${borrower.borrowerName}`}
			initialDueOn={null}
			onSave={(dueOn) => lendGame(game, borrower, dueOn)}
			onClose={onClose}
		/>
	) : (
		<PersonPickerSheet
			title="Who's borrowing it?"
			searchLabel="Borrower's name"
			people={[...friends, ...guests]}
			emptyMessage="Type their name. They don't need an account."
			renderFooter={renderNewGuestRow}
			onPick={(person) => setBorrower(toBorrower(person))}
			onClose={onClose}
		/>
	);
}
