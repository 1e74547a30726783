import { useMutation } from "@tanstack/react-query";
import { useRef, useState, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { nameKey } from "@lidlift/core/names";
import type { ProfileNames } from "@lidlift/core/profile/change-profile";
import { profileInput, type Profile } from "@lidlift/core/profile/schemas";
import { pickChangedFields } from "@lidlift/forms/pick-changed-fields";
import { Button } from "@lidlift/ui/button";
import { useDiscardGuard } from "@lidlift/ui/discard-guard";
import { TextField } from "@lidlift/ui/text-field";
import { resetErrorOnChange } from "@/lib/reset-error-on-change";
import { saveProfile } from "@/lib/session";

interface ProfileFormProps {
	/** Without one, the handle follows the name until it is typed in. */
	current?: Profile;
	submitLabel: string;
	onSaved?: () => void;
}

function suggestHandle(displayName: string): string {
	return profileInput.shape.handle.safeParse(nameKey(displayName)).data ?? "";
}

export function ProfileForm({
	current,
	submitLabel,
	onSaved,
}: ProfileFormProps): ReactNode {
	const [typedName, setTypedName] = useState<string>();
	const [typedHandle, setTypedHandle] = useState<string>();
	const [isSubmitted, setIsSubmitted] = useState(false);
	const handleField = useRef<TextInput>(null);
	// The names when the form opened or was last saved. `current` also follows other devices.
	const [baseline, setBaseline] = useState<Partial<ProfileNames>>(
		current ?? {},
	);
	const save = useMutation({
		mutationFn: saveProfile,
		onSuccess(_result, savedChanges) {
			setBaseline({ ...baseline, ...savedChanges });
			onSaved?.();
		},
	});

	const displayName = typedName ?? current?.displayName ?? "";
	const handle = typedHandle ?? current?.handle ?? suggestHandle(displayName);
	const parsed = profileInput.safeParse({ displayName, handle });
	const changes = pickChangedFields(baseline, {
		displayName: typedName ?? baseline.displayName,
		handle: typedHandle ?? baseline.handle ?? handle,
	});
	const discardGuard = useDiscardGuard(
		current !== undefined && Object.keys(changes).length > 0,
	);
	const getFieldError = (field: string) =>
		isSubmitted
			? parsed.error?.issues.find(({ path }) => path[0] === field)?.message
			: undefined;

	function submitProfile() {
		setIsSubmitted(true);
		if (parsed.success && !save.isPending) save.mutate(changes);
	}

	return (
		<>
			<TextField
				label="Display name"
				value={displayName}
				onChangeText={resetErrorOnChange(save, setTypedName)}
				onSubmitEditing={() => handleField.current?.focus()}
				error={getFieldError("displayName")}
				autoComplete="name"
				autoCapitalize="words"
				enterKeyHint="next"
				blurOnSubmit={false}
				autoFocus={!current}
			/>
			<TextField
				ref={handleField}
				label="Handle"
				hint="Letters, digits and underscores."
				value={handle}
				onChangeText={resetErrorOnChange(save, setTypedHandle)}
				onSubmitEditing={submitProfile}
				error={getFieldError("handle") ?? save.error?.message}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="done"
				inputClassName="font-mono"
			/>
			<Button
				label={submitLabel}
				variant="primary"
				busy={save.isPending}
				onPress={submitProfile}
			/>
			{discardGuard.dialog}
		</>
	);
}
