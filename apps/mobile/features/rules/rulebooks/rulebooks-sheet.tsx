import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { pathOf } from "@lidlift/sync/api-client";
import { Button } from "@lidlift/ui/button";
import { IconButton } from "@lidlift/ui/icon-button";
import { ListRow } from "@lidlift/ui/list-row";
import { Sheet } from "@lidlift/ui/sheet";
import { saveRemoteFile } from "@/lib/files/save-file";
import { useSession } from "@/lib/session";
import { toastFailure } from "@/lib/toast-failure";
import { FailureNotice } from "../failure-notice";
import { DeleteRulebookDialog } from "./delete-rulebook-dialog";
import { RulebookFacts } from "./rulebook-facts";
import type { GameRulebooks } from "./use-game-rulebooks";

export function RulebooksSheet({
	rulebooks: { stored, chosen, choose, upload },
	onClose,
}: {
	rulebooks: GameRulebooks;
	onClose: () => void;
}): ReactNode {
	const { profile } = useSession();
	const [deleting, setDeleting] = useState<Rulebook | null>(null);

	// iOS can't present the file picker while a sheet is closing, so this one waits for the file.
	useEffect(() => {
		if (upload.transfer) onClose();
	}, [upload.transfer, onClose]);

	return (
		<Sheet
			open
			title="Rulebooks"
			onClose={onClose}
			footer={
				<Button
					label="Upload another PDF"
					icon="tray-arrow-up"
					onPress={upload.start}
					className="flex-1"
				/>
			}
		>
			<View className="border-t border-line">
				{stored.data?.map((rulebook) => {
					const { id, name, uploadedBy } = rulebook;
					const inUse = id === chosen?.id;
					return (
						<ListRow
							key={id}
							title={name}
							aria-label={inUse ? `${name}, in use` : `Use ${name}`}
							subtitle={<RulebookFacts rulebook={rulebook} />}
							icon={inUse ? "radiobox-marked" : "radiobox-blank"}
							tone={inUse ? "accent" : undefined}
							onPress={() => {
								choose(rulebook);
								onClose();
							}}
							actions={
								<View className="-mr-2.5 flex-row">
									{rulebook.status !== "failed" && (
										<IconButton
											icon="tray-arrow-down"
											tone="muted"
											label={`Save ${name}`}
											onPress={() =>
												void toastFailure(
													saveRemoteFile(
														{ name: `${name}.pdf`, type: "pdf" },
														pathOf(rulesRoutes.downloadRulebook, { id }),
													),
												)
											}
										/>
									)}
									{uploadedBy === profile.id && (
										<IconButton
											icon="trash-can-outline"
											tone="muted"
											label={`Delete ${name}`}
											onPress={() => setDeleting(rulebook)}
										/>
									)}
								</View>
							}
						/>
					);
				})}
			</View>
			{upload.error && <FailureNotice error={upload.error} />}
			{deleting && (
				<DeleteRulebookDialog
					rulebook={deleting}
					onClose={() => setDeleting(null)}
				/>
			)}
		</Sheet>
	);
}
