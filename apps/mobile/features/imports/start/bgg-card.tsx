import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { Text } from "@lidlift/ui/text";
import { TextField } from "@lidlift/ui/text-field";
import { TransferHeading } from "@/features/export/transfer-heading";
import { BggCredit } from "@/features/games/bgg-credit";
import { resetErrorOnChange } from "@/lib/reset-error-on-change";
import { BggCsvSteps } from "../bgg-csv-steps";
import { SOURCES } from "../sources";
import { useStartImport } from "../use-start-import";

interface BggCardProps {
	username: string;
	onUsernameChange: (username: string) => void;
}

export function BggCard({
	username,
	onUsernameChange,
}: BggCardProps): ReactNode {
	const start = useStartImport();

	function handleSubmit(): void {
		if (start.isPending) return;
		start.mutate(
			{ source: "bgg", username },
			{ onSuccess: (job) => router.push(`/imports/${job.id}`) },
		);
	}

	return (
		<Card className="gap-3 p-4 pb-1">
			<TransferHeading
				icon={SOURCES.bgg.icon}
				title={SOURCES.bgg.label}
				caption="Games, wishlist, ratings, plays"
			/>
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
