import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { plural } from "@lidlift/core/words";
import type { RefusedEdit } from "@lidlift/sync/queue/backlog";
import { describeEdit } from "@lidlift/sync/queue/describe-edit";
import { waysOut, type WayOut } from "@lidlift/sync/queue/ways-out";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { Dialog } from "@lidlift/ui/dialog";
import { Text } from "@lidlift/ui/text";
import { useLibrary } from "@/lib/library/use-library";
import { useReplica } from "@/lib/library/use-replica";
import { showErrorToast } from "@/lib/toast-failure";
import { EditRow } from "./edit-row";

const buttonProps = {
	saveAsGuest: { label: "Save as guest", icon: "account-outline" },
	toMyShelf: { label: "Add to my shelf", icon: "bookshelf" },
	withOwnGame: { label: "Save as my own game", icon: "pencil-outline" },
	tryAgain: { label: "Try again", className: "grow" },
	discard: { label: "Discard", className: "grow" },
} as const;

export function RefusedCard({ refused }: { refused: RefusedEdit }): ReactNode {
	const { edit, message, dependents } = refused;
	const replica = useReplica();
	const resolutions = waysOut(refused, useLibrary());
	const [discard, setDiscard] = useState<WayOut | null>(null);

	function applyResolution(resolution: WayOut): void {
		setDiscard(null);
		replica.take(resolution).catch(showErrorToast);
	}

	return (
		<Card role="group" aria-label={describeEdit(edit)} className="mb-2.5">
			<EditRow edit={edit} className="-my-2 border-b-0" />
			<Text tone="danger">{message}</Text>
			{dependents.length > 0 && (
				<Text variant="muted">
					Waiting with it: {plural(dependents.length, "later change")}
				</Text>
			)}
			<View className="flex-row flex-wrap gap-2 pt-1">
				{resolutions.map((resolution) => (
					<Button
						key={resolution.kind}
						size="small"
						className="grow basis-[260px]"
						{...buttonProps[resolution.kind]}
						{...(resolution.kind === "toMyShelf" &&
							edit.name !== "addToShelf" && { label: "Apply to my shelf" })}
						onPress={() =>
							resolution.kind === "discard"
								? setDiscard(resolution)
								: applyResolution(resolution)
						}
					/>
				))}
			</View>
			{discard && (
				<Dialog
					open
					danger
					title="Discard this change?"
					message={`${describeEdit(edit)}: this is only on this device, so it will be gone for good.`}
					confirmLabel="Discard"
					onConfirm={() => applyResolution(discard)}
					onClose={() => setDiscard(null)}
				/>
			)}
		</Card>
	);
}
