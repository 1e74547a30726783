import type { ReactNode } from "react";
import { formatDate } from "@lidlift/core/formats";
import { limits } from "@lidlift/core/limits";
import { Columns } from "@lidlift/ui/columns";
import { ListRow } from "@lidlift/ui/list-row";
import { Screen } from "@lidlift/ui/screen";
import { PaymentNotices } from "@/features/membership/payment-notices";
import { useMembership } from "@/features/membership/use-membership";
import { NotificationsButton } from "@/features/notifications/notifications-button";
import { SyncIndicator } from "@/features/sync/sync-indicator";
import { useLibrary } from "@/lib/library/use-library";
import { ProfileCard } from "./profile-card";
import { RowGroup } from "./row-group";
import { SyncRow } from "./sync-row";

export function YouScreen(): ReactNode {
	const household = useLibrary(({ account }) => account.household);
	const { active, details } = useMembership();
	const renewsAt = active && household?.membershipRenewsAt;
	return (
		<Screen
			nav="tab"
			title="You"
			actions={
				<>
					<SyncIndicator />
					<NotificationsButton />
				</>
			}
			scroll
		>
			<Columns
				left={
					<>
						<ProfileCard />
						<PaymentNotices />
						<RowGroup label="Home">
							<ListRow
								href="/copies"
								icon="package-variant-closed"
								title="Copies and loans"
								subtitle="Cost, lent out, for trade, previously owned"
							/>
							<ListRow
								href="/household"
								icon="home-outline"
								title="Household"
								subtitle={
									household
										? `${household.memberIds.length} of ${limits.householdSize} seats taken`
										: "Share one shelf at home"
								}
							/>
							<ListRow
								href="/membership"
								icon="star-four-points-outline"
								title="Membership"
								subtitle={
									renewsAt
										? `Active, ${details.data?.granted ? "ends" : "renews"} on ${formatDate(renewsAt, "long")}`
										: "Free account"
								}
							/>
						</RowGroup>
					</>
				}
				right={
					<>
						<RowGroup label="At the table">
							<ListRow
								href="/guests"
								icon="account-multiple-outline"
								title="Guests"
								subtitle="Players who have no account"
							/>
							<ListRow
								href="/groups"
								icon="account-group-outline"
								title="Groups"
								subtitle="The people you play with regularly"
							/>
							<ListRow
								href="/campaigns"
								icon="map-marker-path"
								title="Campaigns"
								subtitle="Stories that span many plays"
							/>
							<ListRow
								href="/challenges"
								icon="flag-checkered"
								title="Challenges"
								subtitle="10×10, A to Z and other goals"
							/>
						</RowGroup>
						<RowGroup label="Your data">
							<ListRow
								href="/import"
								icon="tray-arrow-down"
								title="Import"
								subtitle="From BoardGameGeek, BG Stats or CSV"
							/>
							<ListRow
								href="/export"
								icon="tray-arrow-up"
								title="Export"
								subtitle="Take everything with you, any time"
							/>
						</RowGroup>
						<RowGroup label="App">
							<ListRow
								href="/settings"
								icon="cog-outline"
								title="Settings"
								subtitle="Profile, theme and account"
							/>
							<SyncRow />
							<ListRow href="/about" icon="information-outline" title="About" />
						</RowGroup>
					</>
				}
			/>
		</Screen>
	);
}
