import type { ReactNode } from "react";
import { View } from "react-native";
import { limits } from "@lidlift/core/limits";
import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import { LegalLinks } from "@/lib/legal-links";
import { MembershipLayout } from "./membership-layout";
import { Offer } from "./offer";
import { paidFeatures, type PaidFeature } from "./paid-features";
import { PaymentNotices } from "./payment-notices";

const GENERAL = {
	icon: "star-four-points",
	headline: "More for the whole table",
	pitch: "Settle more rules, scan boxes, and keep a photo with each play.",
} as const;

/** Fills a screen's body, and scrolls by itself. */
export function Paywall({ feature }: { feature?: PaidFeature }): ReactNode {
	const { icon, headline, pitch } =
		(feature && paidFeatures.get(feature)) ?? GENERAL;
	return (
		<MembershipLayout icon={icon} headline={headline} pitch={pitch}>
			<View className="flex-row items-center gap-3">
				<Icon name="home-heart" tone="friend" size={22} />
				<Text className="flex-1">
					Covers your household, up to {limits.householdSize} people.
				</Text>
			</View>
			<PaymentNotices />
			<Offer />
			<LegalLinks />
		</MembershipLayout>
	);
}
