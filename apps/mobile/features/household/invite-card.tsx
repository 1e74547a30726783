import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDate } from "@lidlift/core/formats";
import {
	freeSeats,
	hasExpired,
	INVITE_DAYS,
} from "@lidlift/core/household/invites";
import { householdRoutes } from "@lidlift/core/household/routes";
import type { Household } from "@lidlift/core/household/schemas";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { FieldError } from "@lidlift/ui/field-error";
import { Notice } from "@lidlift/ui/notice";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { api } from "@/lib/api";
import { getPublicUrl } from "@/lib/public-url";
import { copyText, shareText } from "@/lib/share-text";
import { useHouseholdChange } from "./use-household-change";

export function InviteCard({ household }: { household: Household }): ReactNode {
	const renew = useHouseholdChange(
		() => api.call(householdRoutes.renewInvite, {}),
		"Here's a new code. The old one no longer works.",
	);
	if (freeSeats(household) === 0)
		return (
			<Notice
				icon="seat"
				message="Every seat is taken. To invite someone, free one first."
			/>
		);

	const code = household.inviteCode.replace(/^.{4}/, "$&-");
	const inviteUrl = getPublicUrl(`/household?code=${code}`);
	const invitation = `Share my board game shelf on Lidlift. Join with the code ${code}, or open ${inviteUrl}`;
	const renewButtonProps = {
		icon: "refresh",
		busy: renew.isPending,
		onPress: renew.mutate,
	} as const;

	if (hasExpired(household))
		return (
			<Card className="gap-3">
				<SectionLabel>Invite code</SectionLabel>
				<Text>
					Your last code has expired. A new one works for {INVITE_DAYS} days.
				</Text>
				<Button
					label="Make a new code"
					variant="primary"
					{...renewButtonProps}
				/>
				<FieldError message={renew.error?.message} />
			</Card>
		);

	return (
		<Card className="gap-3">
			<SectionLabel
				trailing={
					<Text variant="mono">
						Until {formatDate(household.inviteExpiresAt, "weekday")}
					</Text>
				}
			>
				Invite code
			</SectionLabel>
			<View className="border border-dashed border-accent bg-tint py-3">
				<Text
					selectable
					variant="figure"
					tone="accent"
					className="text-center text-[28px] leading-[36px] tracking-[4px]"
				>
					{code}
				</Text>
			</View>
			<View className="flex-row flex-wrap gap-2">
				<Button
					label="Share"
					icon="share-variant-outline"
					variant="primary"
					className="grow px-2"
					onPress={() => shareText(invitation, "Invitation")}
				/>
				<Button
					label="Copy"
					icon="content-copy"
					className="grow px-2"
					onPress={() => copyText(code, "Code")}
				/>
				<Button label="Renew" className="grow px-2" {...renewButtonProps} />
			</View>
			<FieldError message={renew.error?.message} />
		</Card>
	);
}
