import type { ReactNode } from "react";
import { View } from "react-native";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { TextField } from "@lidlift/ui/text-field";
import { useSession } from "@/lib/session";
import { ScorePhoto } from "../photo/score-photo";

interface NotesFieldProps {
	form: PlayForm;
	photoUrl: string | null;
	onFocus: () => void;
	onRemovePhoto: () => void;
}

/** The notes and the photo, with word of who else gets to see them. */
export function NotesField({
	form,
	photoUrl,
	onFocus,
	onRemovePhoto,
}: NotesFieldProps): ReactNode {
	const { values, problems, change } = form;
	const loggerId = useSession().profile.id;
	const tagsFriends = values.seats.some(
		({ profileId }) => profileId && profileId !== loggerId,
	);
	return (
		<View className="gap-2">
			<TextField
				label="Notes"
				hideLabel
				placeholder="Notes"
				multiline
				value={values.notes}
				error={problems.notes}
				onChangeText={(notes) => change({ notes })}
				onFocus={onFocus}
				inputClassName={values.notes === "" ? "min-h-[46px]" : undefined}
			/>
			{tagsFriends && (
				<View className="flex-row items-center gap-1.5">
					<Icon name="account-check" tone="friend" size={16} />
					<Text variant="muted" className="flex-1 text-[13px]">
						Tagged friends see this play’s notes and photo.
					</Text>
				</View>
			)}
			{photoUrl !== null && (
				<View>
					<ScorePhoto playId={values.id} photoUrl={photoUrl} />
					<TextButton
						label="Remove photo"
						icon="close"
						tone="muted"
						onPress={onRemovePhoto}
						className="self-end"
					/>
				</View>
			)}
		</View>
	);
}
