import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { describeDay } from "@lidlift/core/days";
import type { Game } from "@lidlift/core/games/schemas";
import { limits } from "@lidlift/core/limits";
import {
	parseNightValues,
	type NightFields,
	type NightValues,
} from "@lidlift/forms/night/night-values";
import { useRecordForm } from "@lidlift/forms/use-record-form";
import { Button } from "@lidlift/ui/button";
import { DateField } from "@lidlift/ui/date-field";
import { useDiscardGuard } from "@lidlift/ui/discard-guard";
import { FieldError } from "@lidlift/ui/field-error";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { goBack } from "@lidlift/ui/lib/go-back";
import { Screen } from "@lidlift/ui/screen";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Segmented } from "@lidlift/ui/segmented";
import { Text } from "@lidlift/ui/text";
import { TextField } from "@lidlift/ui/text-field";
import { PartyField } from "@/features/people/party-field";
import { useBotIds } from "@/features/people/use-bot-ids";
import { useResolveParty } from "@/features/people/use-resolve-party";
import { newId } from "@/lib/library/new-id";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";
import { useToday } from "@/lib/use-today";
import { ShortlistField } from "./shortlist-field";
import { TimePicker } from "./time-picker";
import { useProposals } from "./use-proposals";

interface Submission {
	fields: NightFields;
	changes: Partial<NightFields>;
}

/** Queues a new night, or the changes to the night `editedId`. Resolves to the night's id. */
function useSaveNight(
	editedId: string | undefined,
): UseMutationResult<string, Error, Submission> {
	const edit = useEdit();
	const resolveParty = useResolveParty();
	const cachedGames = useLibrary((library) => library.games);

	return useMutation({
		async mutationFn({ fields, changes }) {
			const id = editedId ?? newId();
			const { players, games, ...details } = editedId ? changes : fields;
			const body = {
				...details,
				...(players && (await resolveParty(players))),
				...(games && { gameIds: games.map((game) => game.id) }),
			};
			const extras = {
				games: games?.filter((game) => !cachedGames.has(game.id)),
			};

			if (editedId) {
				await edit("updateGameNight", { params: { id }, body }, extras);
			} else {
				const { title, startsAt } = fields;
				const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
				await edit(
					"createGameNight",
					{ body: { ...body, id, title, startsAt, timeZone } },
					extras,
				);
			}
			return id;
		},
	});
}

const PROPOSED_GAME_COUNT = 5;
const DURATION_OPTIONS = [1, 2, 3, 4, 6, 8].map((hours) => ({
	value: hours * 60,
	label: `${hours} h`,
}));

interface NightFormProps {
	/** Undefined for a new night. */
	editedId?: string;
	initialValues: NightValues;
}

export function NightForm({
	editedId,
	initialValues,
}: NightFormProps): ReactNode {
	const today = useToday();
	const hostId = useSession().profile.id;
	const botIds = useBotIds();
	const save = useSaveNight(editedId);
	const form = useRecordForm(
		initialValues,
		parseNightValues,
		async (changes, fields) =>
			save.mutate({ changes, fields: { ...fields, games } }),
	);
	const { values, errors, setValue } = form;
	const proposals = useProposals(values);
	const games: Game[] =
		values.games ??
		proposals?.ranked.slice(0, PROPOSED_GAME_COUNT).map(({ game }) => game) ??
		[];
	const savedId = save.data;
	const guard = useDiscardGuard(form.isChanged && !savedId);

	// In an effect, so that the discard guard is off before the screen is left.
	useEffect(() => {
		if (!savedId) return;
		if (editedId) goBack(`/nights/${savedId}`);
		else router.replace(`/nights/${savedId}`);
	}, [savedId, editedId]);

	return (
		<Screen
			title={editedId ? "Edit game night" : "Plan a night"}
			nav="close"
			backTo="/nights"
			width="narrow"
			scroll
			refreshable={false}
			footer={
				<View className="flex-1 gap-1">
					<FieldError message={save.error && errorMessage(save.error)} />
					<Button
						label={editedId ? "Save" : "Create and invite"}
						variant="primary"
						busy={save.isPending || save.isSuccess}
						disabled={!proposals}
						onPress={form.submit}
					/>
				</View>
			}
		>
			<TextField
				label="Title"
				value={values.title}
				error={errors.title}
				maxLength={limits.nameLength}
				onChangeText={(title) => setValue("title", title)}
			/>
			<View className="gap-2">
				<SectionLabel>When, and for how long</SectionLabel>
				<View className="flex-row items-start gap-2">
					<DateField
						label="Date"
						text={describeDay(values.day, today)}
						value={values.day}
						error={errors.day}
						onChange={(day) => setValue("day", day)}
						className="flex-1"
					/>
					<TimePicker
						label="Start time"
						value={values.time}
						onChange={(time) => setValue("time", time)}
					/>
				</View>
				<Segmented
					label="Length"
					options={DURATION_OPTIONS}
					value={values.durationMin}
					onChange={(minutes) => setValue("durationMin", minutes)}
				/>
			</View>
			<TextField
				label="Place"
				placeholder="Optional"
				value={values.place}
				error={errors.place}
				maxLength={limits.nameLength}
				onChangeText={(place) => setValue("place", place)}
			/>
			<View>
				<PartyField
					label="Who's invited"
					excludedIds={[hostId, ...botIds]}
					players={values.players}
					onChange={(players) => setValue("players", players)}
				/>
				<Text variant="muted">
					Friends are invited in the app. For everyone else you get a link.
				</Text>
			</View>
			<ShortlistField
				games={games}
				proposals={proposals}
				onChange={(changed) => setValue("games", changed)}
			/>
			{guard.dialog}
		</Screen>
	);
}
