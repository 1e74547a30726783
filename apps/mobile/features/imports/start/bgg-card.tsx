import { router } from "expo-router";
import type { ReactNode } from "react";
import { describeMoment } from "@lidlift/core/days";
import type { ImportHeadline } from "@lidlift/core/imports/job-schemas";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { ListRow } from "@lidlift/ui/list-row";
import { Text } from "@lidlift/ui/text";
import { TextField } from "@lidlift/ui/text-field";
import { TransferHeading } from "@/features/export/transfer-heading";
import { BggCredit } from "@/features/games/bgg-credit";
import { resetErrorOnChange } from "@/lib/reset-error-on-change";
import { toastFailure } from "@/lib/toast-failure";
import { useToday } from "@/lib/use-today";
import { BggCsvSteps } from "../bgg-csv-steps";
import { SOURCES } from "../sources";
import { useStartImport } from "../use-start-import";

function openJob({ id }: ImportHeadline): void {
	router.push(`/imports/${id}`);
}

function RefreshRow({ lastImport }: { lastImport: ImportHeadline }): ReactNode {
	const { name, createdAt } = lastImport;
	const today = useToday();
	const start = useStartImport();
	return (
		<ListRow
			title={name}
			subtitle={describeMoment(Date.parse(createdAt), today)}
			className="border-t"
			actions={
				<Button
					label="Refresh"
					aria-label={`Refresh ${name}`}
					icon="refresh"
					size="small"
					busy={start.isPending}
					onPress={() =>
						toastFailure(
							start.mutateAsync(
								{ source: "bgg", username: name },
								{ onSuccess: openJob },
							),
						)
					}
				/>
			}
		/>
	);
}

interface BggCardProps {
	/** The latest finished import by username. */
	lastImport: ImportHeadline | undefined;
	username: string;
	onUsernameChange: (username: string) => void;
}

export function BggCard({
	lastImport,
	username,
	onUsernameChange,
}: BggCardProps): ReactNode {
	const start = useStartImport();

	function handleSubmit(): void {
		if (start.isPending) return;
		start.mutate(
			{ source: "bgg", username, isPreview: true },
			{ onSuccess: openJob },
		);
	}

	return (
		<Card className="gap-3 p-4 pb-1">
			<TransferHeading
				icon={SOURCES.bgg.icon}
				title={SOURCES.bgg.label}
				caption="Games, wishlist, ratings, plays"
			/>
			{lastImport && <RefreshRow lastImport={lastImport} />}
			<TextField
				label="BoardGameGeek username"
				value={username}
				onChangeText={resetErrorOnChange(start, onUsernameChange)}
				onSubmitEditing={handleSubmit}
				error={start.error?.message}
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
				enterKeyHint="go"
			/>
			<Button
				label="Import collection and plays"
				variant={username.trim() ? "primary" : "outline"}
				busy={start.isPending}
				onPress={handleSubmit}
				className="-mb-2"
			/>
			<BggCredit />
		</Card>
	);
}

export function BggNotConnectedCard(): ReactNode {
	return (
		<Card className="gap-3 p-4">
			<TransferHeading
				icon={SOURCES.bgg.icon}
				title={SOURCES.bgg.label}
				caption="Games, wishlist, ratings"
			/>
			<Text variant="muted">
				This server isn't connected to BoardGameGeek, so bring your collection
				as a file.
			</Text>
			<BggCsvSteps />
		</Card>
	);
}
