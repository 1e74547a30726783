import type { ReactNode } from "react";
import { TextButton } from "@lidlift/ui/text-button";
import { ProfileForm } from "@/features/account/profile-form";
import { signOut } from "@/lib/session";
import { Entrance } from "./entrance";

export function WelcomeScreen(): ReactNode {
	return (
		<Entrance
			pageTitle="Welcome"
			heading="Take a seat"
			message="Your name shows in plays, and friends find you by your handle. You can change both later."
		>
			<ProfileForm submitLabel="Continue" />
			<TextButton label="Use another address" tone="muted" onPress={signOut} />
		</Entrance>
	);
}
