import { useState, type ReactNode } from "react";
import { View } from "react-native";
import {
	copies,
	COPY_STATUSES,
	type Copy,
	type CopyStatus,
} from "@lidlift/core/copies/collection";
import { COPY_STATUS_LABELS } from "@lidlift/core/copies/describe-copy";
import type { Game } from "@lidlift/core/games/schemas";
import {
	parseCopyValues,
	toCopyValues,
	type CopyValues,
} from "@lidlift/forms/copy/copy-values";
import { useRecordForm } from "@lidlift/forms/use-record-form";
import { Button } from "@lidlift/ui/button";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { DateField } from "@lidlift/ui/date-field";
import { useDiscardGuard } from "@lidlift/ui/discard-guard";
import { FieldError } from "@lidlift/ui/field-error";
import { IconButton } from "@lidlift/ui/icon-button";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { TextField } from "@lidlift/ui/text-field";
import { useDefaultCurrency } from "./use-copies";
import { useCopyActions } from "./use-copy-actions";

interface CopySheetProps {
	game: Game;
	/** Undefined for a new copy, which starts with `initialStatus`. */
	copy?: Copy;
	initialStatus: CopyStatus;
	onClose: () => void;
}

export function CopySheet({
	game,
	copy,
	initialStatus,
	onClose,
}: CopySheetProps): ReactNode {
	const { saveCopy, deleteCopy } = useCopyActions(game);
	const [failure, setFailure] = useState<string>();
	const closeAfter = (action: Promise<void>) =>
		action.then(onClose, (error) => setFailure(errorMessage(error)));
	const form = useRecordForm(
		toCopyValues(
			copy ?? { ...copies.defaults, status: initialStatus },
			useDefaultCurrency(),
		),
		parseCopyValues,
		(changes) =>
			closeAfter(
				saveCopy(copy, copy ? changes : { status: initialStatus, ...changes }),
			),
	);
	const { values, setValue } = form;
	const discardGuard = useDiscardGuard(form.isChanged);

	function getFieldProps(
		field: Exclude<keyof CopyValues, "status" | "acquiredOn">,
	) {
		return {
			value: values[field],
			error: form.errors[field],
			onChangeText: (text: string) => setValue(field, text),
			onSubmitEditing: form.submit,
		};
	}

	return (
		<Sheet
			open
			title="Your copy"
			onClose={() => discardGuard.requestExit(onClose)}
			footer={
				<>
					{copy && (
						<Button
							label="Delete"
							onPress={() => closeAfter(deleteCopy(copy))}
						/>
					)}
					<Button
						label="Save"
						variant="primary"
						busy={form.isSaving}
						onPress={form.submit}
						className="flex-1"
					/>
				</>
			}
		>
			<ChipRow>
				{COPY_STATUSES.map((status) => (
					<Chip
						key={status}
						label={COPY_STATUS_LABELS[status]}
						selected={status === values.status}
						onPress={() => setValue("status", status)}
					/>
				))}
			</ChipRow>
			<View className="flex-row gap-2.5">
				<TextField
					{...getFieldProps("edition")}
					label="Edition"
					className="flex-1"
				/>
				<TextField
					{...getFieldProps("language")}
					label="Language"
					className="flex-1"
				/>
			</View>
			<View className="flex-row gap-2.5">
				<TextField
					{...getFieldProps("price")}
					label="Price paid"
					inputMode="decimal"
					className="flex-1"
					inputClassName="font-mono"
				/>
				<TextField
					{...getFieldProps("currency")}
					label="Currency"
					placeholder="USD, EUR…"
					autoCapitalize="characters"
					autoCorrect={false}
					maxLength={3}
					className="flex-1"
					inputClassName="font-mono"
				/>
			</View>
			<View className="flex-row gap-2.5">
				<TextField
					{...getFieldProps("storageLocation")}
					label="Storage place"
					className="flex-1"
				/>
				<TextField
					{...getFieldProps("condition")}
					label="Condition"
					className="flex-1"
				/>
			</View>
			<TextField {...getFieldProps("acquiredFrom")} label="Acquired from" />
			<View className="gap-1.5">
				<Text variant="label">Acquired on</Text>
				<View className="flex-row gap-2">
					<DateField
						label="Acquired on"
						value={values.acquiredOn}
						onChange={(day) => setValue("acquiredOn", day)}
						className="flex-1"
					/>
					{values.acquiredOn && (
						<IconButton
							outlined
							icon="close"
							label="Clear the date"
							onPress={() => setValue("acquiredOn", null)}
						/>
					)}
				</View>
			</View>
			<FieldError message={failure} />
			{discardGuard.dialog}
		</Sheet>
	);
}
