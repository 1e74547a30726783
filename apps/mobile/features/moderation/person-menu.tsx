import { useState, type ComponentProps, type ReactNode } from "react";
import type { ReportSubject } from "@lidlift/core/moderation/schemas";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { IconButton } from "@lidlift/ui/icon-button";
import { MenuSheet } from "@lidlift/ui/menu-sheet";
import { getFirstName } from "@/features/people/first-name";
import { BlockDialog } from "./block-dialog";
import { ReportSheet } from "./report-sheet";

interface PersonMenuProps {
	person: Pick<PublicProfile, "id" | "displayName">;
	subject: ReportSubject;
	/** The button's accessible name. */
	label?: string;
	/** Listed above Report and Block. */
	items?: ComponentProps<typeof MenuSheet>["items"];
	onBlocked?: () => void;
}

/** A "More" button whose menu ends in Report and Block. */
export function PersonMenu({
	person,
	subject,
	label = "More",
	items = [],
	onBlocked,
}: PersonMenuProps): ReactNode {
	const [openSheet, setOpenSheet] = useState<"menu" | "report" | "block">();
	const closeSheet = () => setOpenSheet(undefined);
	const name = getFirstName(person);
	return (
		<>
			<IconButton
				icon="dots-vertical"
				label={label}
				onPress={() => setOpenSheet("menu")}
				className="-mr-2.5"
			/>
			<MenuSheet
				open={openSheet === "menu"}
				title={person.displayName}
				onClose={closeSheet}
				items={[
					...items,
					{
						label: `Report ${name}`,
						icon: "flag-outline",
						onPress: () => setOpenSheet("report"),
					},
					{
						label: `Block ${name}`,
						icon: "account-cancel-outline",
						danger: true,
						onPress: () => setOpenSheet("block"),
					},
				]}
			/>
			{openSheet === "report" && (
				<ReportSheet person={person} subject={subject} onClose={closeSheet} />
			)}
			{openSheet === "block" && (
				<BlockDialog
					person={person}
					onBlocked={onBlocked}
					onClose={closeSheet}
				/>
			)}
		</>
	);
}
