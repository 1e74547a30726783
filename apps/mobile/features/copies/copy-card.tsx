import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Copy, CopyStatus } from "@lidlift/core/copies/collection";
import { isOwnedCopy } from "@lidlift/core/copies/copy-index";
import {
	COPY_STATUS_LABELS,
	describeCopy,
	describeCopyHistory,
} from "@lidlift/core/copies/describe-copy";
import type { Game } from "@lidlift/core/games/schemas";
import { indexOpenLoans } from "@lidlift/core/loans/open-loans";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { Badge } from "@lidlift/ui/badge";
import { Card } from "@lidlift/ui/card";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { LendSheet } from "@/features/loans/lend-sheet";
import { LoanRow } from "@/features/loans/loan-row";
import { useLibrary } from "@/lib/library/use-library";
import { CopySheet } from "./copy-sheet";
import { useCopies } from "./use-copies";

/** The status that a new copy starts with, and the label of the button that adds a game's first copy. */
const NEW_COPIES: Record<
	ShelfStatus | "unlisted",
	{ status: CopyStatus; label: string }
> = {
	owned: { status: "owned", label: "Add price, edition, place" },
	wishlist: { status: "preordered", label: "Add a preorder" },
	unlisted: { status: "previouslyOwned", label: "I used to own it" },
};

function CopySummary({ copy }: { copy: Copy }): ReactNode {
	const details = describeCopy(copy);
	const history = describeCopyHistory(copy);
	return (
		<View className="shrink grow items-start gap-1">
			{copy.status !== "owned" && (
				<Badge
					label={COPY_STATUS_LABELS[copy.status]}
					tone={copy.status === "previouslyOwned" ? "muted" : "friend"}
				/>
			)}
			{details !== "" && <Text>{details}</Text>}
			{(history !== "" || details === "") && (
				<Text variant="muted">{history || "No details yet"}</Text>
			)}
		</View>
	);
}

export function CopyCard({
	game,
	shelfStatus,
}: {
	game: Game;
	shelfStatus?: ShelfStatus;
}): ReactNode {
	const copies = useCopies(game.id);
	const openLoans =
		useLibrary(({ loans }) => indexOpenLoans(loans).get(game.id)) ?? [];
	const [editor, setEditor] = useState<{ copy?: Copy }>();
	const [isLending, setIsLending] = useState(false);
	const onlyCopy = copies.length === 1 ? copies[0] : undefined;
	const ownedCount = Math.max(1, copies.filter(isOwnedCopy).length);
	const canLend = shelfStatus === "owned" && openLoans.length < ownedCount;
	const newCopy = NEW_COPIES[shelfStatus ?? "unlisted"];

	return (
		<Card>
			<SectionLabel
				trailing={
					onlyCopy && (
						<TextButton
							label="Edit"
							aria-label="Edit copy"
							onPress={() => setEditor({ copy: onlyCopy })}
							className="-my-3.5 justify-end"
						/>
					)
				}
			>
				{copies.length > 1 ? "Your copies" : "Your copy"}
			</SectionLabel>
			{onlyCopy ? (
				<CopySummary copy={onlyCopy} />
			) : (
				copies.map((copy, index) => (
					<View key={copy.id} className="flex-row items-center gap-2">
						<CopySummary copy={copy} />
						<TextButton
							label="Edit"
							aria-label={`Edit copy ${index + 1}`}
							onPress={() => setEditor({ copy })}
							className="justify-end"
						/>
					</View>
				))
			)}
			{openLoans.map((loan) => (
				<LoanRow key={loan.id} game={game} loan={loan} />
			))}
			<View className="-my-2 flex-row flex-wrap justify-between gap-x-4">
				<TextButton
					icon="plus"
					label={copies.length > 0 ? "Add another copy" : newCopy.label}
					onPress={() => setEditor({})}
				/>
				{canLend && (
					<TextButton
						icon="account-arrow-right-outline"
						label="Lend"
						onPress={() => setIsLending(true)}
					/>
				)}
			</View>
			{editor && (
				<CopySheet
					game={game}
					copy={editor.copy}
					initialStatus={newCopy.status}
					onClose={() => setEditor(undefined)}
				/>
			)}
			{isLending && (
				<LendSheet game={game} onClose={() => setIsLending(false)} />
			)}
		</Card>
	);
}
