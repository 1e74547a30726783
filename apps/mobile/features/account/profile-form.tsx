import { nameKey } from "@lidlift/core/names";
import { profileInput, type Profile } from "@lidlift/core/shapes/profile";
import { Button } from "@lidlift/ui/button";
import { TextField } from "@lidlift/ui/text-field";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState, type ReactNode } from "react";
import type { TextInput } from "react-native";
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
	const save = useMutation({ mutationFn: saveProfile, onSuccess: onSaved });

	const displayName = typedName ?? current?.displayName ?? "";
	const handle = typedHandle ?? current?.handle ?? suggestHandle(displayName);
	const parsed = profileInput.safeParse({ displayName, handle });
	const getFieldError = (field: string) =>
		isSubmitted
			? parsed.error?.issues.find(({ path }) => path[0] === field)?.message
			: undefined;

	function submitProfile() {
		setIsSubmitted(true);
		if (parsed.success && !save.isPending) save.mutate(parsed.data);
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
		</>
	);
}
