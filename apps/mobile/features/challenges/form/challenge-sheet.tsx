import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import type { ChallengeFields } from "@lidlift/core/challenges/collection";
import { summarizeNames } from "@lidlift/core/words";
import {
	parseChallengeValues,
	toChallengeValues,
} from "@lidlift/forms/challenge/challenge-values";
import { useRecordForm } from "@lidlift/forms/use-record-form";
import { Button } from "@lidlift/ui/button";
import { useDiscardGuard } from "@lidlift/ui/discard-guard";
import { FieldError } from "@lidlift/ui/field-error";
import { Icon } from "@lidlift/ui/icon";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { ListRow } from "@lidlift/ui/list-row";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { TextField } from "@lidlift/ui/text-field";
import { newId } from "@/lib/library/new-id";
import { useEdit } from "@/lib/library/use-edit";
import { KIND_DETAILS } from "../challenge-kinds";
import { useChallengeCurrency, useGameLookup } from "../use-challenges";
import { ChooseGamesSheet } from "./choose-games-sheet";
import { PeriodField } from "./period-field";

interface ChallengeSheetProps {
	/** Undefined for a new challenge, which is opened once it is saved. */
	challengeId?: string;
	initialFields: ChallengeFields;
	onClose: () => void;
}

const GAME_LISTS = [
	{ field: "gameIds", title: "Choose games", emptyText: "Automatic" },
	{ field: "excludedGameIds", title: "Leave out games", emptyText: "None" },
] as const;
const MAX_NAMED_GAME_COUNT = 3;

export function ChallengeSheet({
	challengeId,
	initialFields,
	onClose,
}: ChallengeSheetProps): ReactNode {
	const edit = useEdit();
	const listGames = useGameLookup();
	const currency = useChallengeCurrency();
	const [failure, setFailure] = useState<string>();
	const [createdId, setCreatedId] = useState<string>();
	const [openList, setOpenList] = useState<(typeof GAME_LISTS)[number]>();

	async function saveChallenge(
		changes: Partial<ChallengeFields>,
		fields: ChallengeFields,
	) {
		const games = listGames([...fields.gameIds, ...fields.excludedGameIds]);
		if (challengeId) {
			await edit(
				"updateChallenge",
				{ params: { id: challengeId }, body: changes },
				{ games },
			);
			onClose();
			return;
		}
		const id = newId();
		await edit("createChallenge", { body: { ...fields, id } }, { games });
		setCreatedId(id);
	}

	const form = useRecordForm(
		toChallengeValues(initialFields, currency),
		(values) => parseChallengeValues(values, currency),
		(changes, fields) =>
			saveChallenge(changes, fields).catch((error) =>
				setFailure(errorMessage(error)),
			),
	);
	const { values, errors, setValue } = form;
	const discardGuard = useDiscardGuard(form.isChanged && !createdId);
	const { label, targetFields, automaticHint } = KIND_DETAILS[values.kind];

	// An effect, because the discard guard must be off before the navigation starts.
	useEffect(() => {
		if (!createdId) return;
		onClose();
		router.push(`/challenges/${createdId}`);
	}, [createdId, onClose]);

	function describeGames(gameIds: string[]): string {
		const names = listGames(gameIds.slice(0, MAX_NAMED_GAME_COUNT)).map(
			({ name }) => name,
		);
		return summarizeNames(names, gameIds.length);
	}

	return (
		<Sheet
			open
			title={label}
			onClose={() => discardGuard.requestExit(onClose)}
			footer={
				<View className="flex-1 gap-2">
					<FieldError message={failure} />
					<Button
						label={challengeId ? "Save" : "Start challenge"}
						variant="primary"
						busy={form.isSaving}
						onPress={form.submit}
					/>
				</View>
			}
		>
			{targetFields.length > 0 && (
				<View className="flex-row gap-2.5">
					{targetFields.map(({ field, label: fieldLabel }) => (
						<TextField
							key={field}
							label={fieldLabel}
							hint={
								field === "costPerPlay" && currency
									? `In ${currency}. Games priced in other currencies are left out.`
									: undefined
							}
							inputMode={field === "costPerPlay" ? "decimal" : "numeric"}
							selectTextOnFocus
							value={values[field]}
							error={errors[field]}
							onChangeText={(text) => setValue(field, text)}
							onSubmitEditing={form.submit}
							className="flex-1"
							inputClassName="font-mono"
						/>
					))}
				</View>
			)}
			<PeriodField form={form} />
			<TextField
				label="Name"
				placeholder={
					parseChallengeValues({ ...values, name: "" }, currency).details?.name
				}
				value={values.name}
				error={errors.name}
				onChangeText={(text) => setValue("name", text)}
				onSubmitEditing={form.submit}
			/>
			<View>
				<Text variant="muted">{automaticHint}</Text>
				{GAME_LISTS.map((list) => (
					<ListRow
						key={list.field}
						title={list.title}
						subtitle={describeGames(values[list.field]) || list.emptyText}
						trailing={<Icon name="chevron-right" tone="muted" />}
						onPress={() => setOpenList(list)}
					/>
				))}
			</View>
			{openList && (
				<ChooseGamesSheet
					title={openList.title}
					gameIds={values[openList.field]}
					onChange={(gameIds) => setValue(openList.field, gameIds)}
					onClose={() => setOpenList(undefined)}
				/>
			)}
			{discardGuard.dialog}
		</Sheet>
	);
}
