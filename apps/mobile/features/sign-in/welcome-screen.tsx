import { nameKey } from "@lidlift/core/names";
import { profileInput } from "@lidlift/core/shapes/profile";
import { Button } from "@lidlift/ui/button";
import { TextButton } from "@lidlift/ui/text-button";
import { TextField } from "@lidlift/ui/text-field";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { saveProfile, signOut } from "@/lib/session";
import { Entrance } from "./entrance";

function suggestHandle(displayName: string): string {
	return profileInput.shape.handle.safeParse(nameKey(displayName)).data ?? "";
}

export function WelcomeScreen(): ReactNode {
	const [displayName, setDisplayName] = useState("");
	const [ownHandle, setOwnHandle] = useState<string>();
	const [tried, setTried] = useState(false);
	const handleField = useRef<TextInput>(null);
	const save = useMutation({ mutationFn: saveProfile });

	const handle = ownHandle ?? suggestHandle(displayName);
	const checked = profileInput.safeParse({ displayName, handle });
	const problemWith = (field: string) =>
		tried
			? checked.error?.issues.find(({ path }) => path[0] === field)?.message
			: undefined;

	function submit() {
		setTried(true);
		if (checked.success) save.mutate(checked.data);
	}

	return (
		<Entrance
			pageTitle="Welcome"
			heading="Take a seat"
			message="Your name shows in plays, and friends find you by your handle. You can change both later."
		>
			<TextField
				label="Display name"
				value={displayName}
				onChangeText={setDisplayName}
				onSubmitEditing={() => handleField.current?.focus()}
				error={problemWith("displayName")}
				autoComplete="name"
				autoCapitalize="words"
				enterKeyHint="next"
				autoFocus
			/>
			<TextField
				ref={handleField}
				label="Handle"
				hint="Letters, digits and underscores."
				value={handle}
				onChangeText={setOwnHandle}
				onSubmitEditing={submit}
				error={problemWith("handle") ?? save.error?.message}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="done"
				inputClassName="font-mono"
			/>
			<Button
				label="Continue"
				variant="primary"
				busy={save.isPending}
				onPress={submit}
			/>
			<TextButton label="Use another address" tone="muted" onPress={signOut} />
		</Entrance>
	);
}
