import { useState, type ReactNode } from "react";
import { freeSeats } from "@lidlift/core/household/invites";
import type { Household } from "@lidlift/core/household/schemas";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Columns } from "@lidlift/ui/columns";
import { Notice } from "@lidlift/ui/notice";
import { Seats } from "@/features/people/seats";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";
import { InviteCard } from "./invite-card";
import { LeaveDialog } from "./leave-dialog";
import { MemberList } from "./member-list";
import { SharingRules } from "./sharing-rules";
import { ShelfPreview } from "./shelf-preview";

export function InHousehold({
	household,
}: {
	household: Household;
}): ReactNode {
	const isOwner = useSession().profile.id === household.ownerId;
	const keptAsideCount = useLibrary((library) => library.keptAside.size);
	const [isLeaveDialogOpen, setIsLeaveDialogOpen] = useState(false);
	return (
		<>
			<Columns
				left={
					<>
						<Seats label="Your household">
							<ShelfPreview place="the shared shelf" />
						</Seats>
						{isOwner && <InviteCard household={household} />}
						{!isOwner && freeSeats(household) > 0 && (
							<Notice
								icon="ticket-confirmation-outline"
								message="To invite someone, ask the owner for the code."
							/>
						)}
						{keptAsideCount > 0 && (
							<Notice
								icon="archive-outline"
								title={`${plural(keptAsideCount, "game")} kept aside`}
								message="What you didn't bring is in your export, and comes back when you leave."
							/>
						)}
					</>
				}
				right={
					<>
						<MemberList canRemove={isOwner} />
						<SharingRules />
						<Button
							label="Leave household"
							icon="exit-run"
							variant="danger"
							onPress={() => setIsLeaveDialogOpen(true)}
						/>
					</>
				}
			/>
			{isLeaveDialogOpen && (
				<LeaveDialog onClose={() => setIsLeaveDialogOpen(false)} />
			)}
		</>
	);
}
