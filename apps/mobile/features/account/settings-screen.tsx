import type { ReactNode } from "react";
import { View } from "react-native";
import { Columns } from "@lidlift/ui/columns";
import { showToast } from "@lidlift/ui/lib/toast";
import { ListRow } from "@lidlift/ui/list-row";
import { Screen } from "@lidlift/ui/screen";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Segmented } from "@lidlift/ui/segmented";
import { MailSwitch } from "@/features/notifications/mail-switch";
import { LegalLinks } from "@/lib/legal-links";
import { useLibrary } from "@/lib/library/use-library";
import { usePull } from "@/lib/library/use-pull";
import { useThemeChoice } from "@/lib/theme";
import { AccountRows } from "./account-rows";
import { ProfileForm } from "./profile-form";
import { RowGroup } from "./row-group";
import { StorageMeter } from "./storage-meter";
import { SyncRow } from "./sync-row";

const THEMES = [
	{ value: "system", label: "System" },
	{ value: "dark", label: "Dark" },
	{ value: "light", label: "Light" },
] as const;

export function SettingsScreen(): ReactNode {
	const profile = useLibrary(({ account }) => account.profile);
	const [theme, chooseTheme] = useThemeChoice();
	const pull = usePull();

	function confirmSaved() {
		showToast("Profile saved");
		void pull();
	}

	return (
		<Screen title="Settings" backTo="/you" scroll refreshable={false}>
			<Columns
				left={
					<>
						<ProfileForm
							current={profile}
							submitLabel="Save profile"
							onSaved={confirmSaved}
						/>
						<View className="gap-1.5 py-2">
							<SectionLabel>Theme</SectionLabel>
							<Segmented
								label="Theme"
								options={THEMES}
								value={theme}
								onChange={chooseTheme}
							/>
						</View>
						<RowGroup label="Privacy">
							<ListRow
								href="/links"
								icon="link-variant"
								title="Shared links"
								subtitle="For people who have no account"
							/>
							<ListRow
								href="/blocked"
								icon="account-cancel-outline"
								title="Blocked people"
							/>
							<MailSwitch />
						</RowGroup>
					</>
				}
				right={
					<>
						<RowGroup label="App">
							<SyncRow />
							<ListRow
								href="/about"
								icon="information-outline"
								title="About and credits"
							/>
						</RowGroup>
						<StorageMeter />
						<AccountRows />
						<LegalLinks />
					</>
				}
			/>
		</Screen>
	);
}
