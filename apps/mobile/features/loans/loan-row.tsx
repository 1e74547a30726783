import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import type { Loan } from "@lidlift/core/loans/collection";
import {
	describeLoanDates,
	getBorrowerName,
} from "@lidlift/core/loans/describe-loan";
import { isOverdue } from "@lidlift/core/loans/open-loans";
import { toGuestPlayer } from "@lidlift/core/plays/seats";
import { Button } from "@lidlift/ui/button";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { PlayerAvatar, ProfileAvatar } from "@/features/people/player-avatar";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { useToday } from "@/lib/use-today";
import { DueDateSheet } from "./due-date-sheet";
import { useLoanActions } from "./use-loan-actions";

export function LoanRow({ game, loan }: { game: Game; loan: Loan }): ReactNode {
	const edit = useEdit();
	const today = useToday();
	const { markReturned } = useLoanActions();
	const borrowerName = useLibrary((library) => getBorrowerName(loan, library));
	const [isEditing, setIsEditing] = useState(false);
	return (
		<View className="flex-row items-center gap-2 border-t border-line pt-2">
			<Touchable
				accessibilityHint="Changes the due date"
				onPress={() => setIsEditing(true)}
				className="min-h-11 flex-1 flex-row items-center gap-2.5"
			>
				{loan.borrowerId ? (
					<ProfileAvatar
						profile={{ id: loan.borrowerId, displayName: borrowerName }}
						size={32}
					/>
				) : (
					<PlayerAvatar
						player={toGuestPlayer({ id: loan.guestId, name: borrowerName })}
						size={32}
					/>
				)}
				<View className="flex-1">
					<Text variant="strong">{`Lent to ${borrowerName}`}</Text>
					<Text
						variant="muted"
						tone={isOverdue(loan, today) ? "danger" : "muted"}
					>
						{describeLoanDates(loan, today)}
					</Text>
				</View>
			</Touchable>
			<Button
				label="Returned"
				size="small"
				onPress={() => markReturned(game, loan)}
			/>
			{isEditing && (
				<DueDateSheet
					title={`Lent to ${borrowerName}`}
					saveLabel="Save"
					initialDueOn={loan.dueOn}
					onSave={(dueOn) =>
						edit("updateLoan", { params: { id: loan.id }, body: { dueOn } })
					}
					onClose={() => setIsEditing(false)}
				/>
			)}
		</View>
	);
}
