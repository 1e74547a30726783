import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "./icon";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";

interface MenuItem {
	label: string;
	hint?: string;
	icon?: IconName;
	danger?: boolean;
	onPress: () => void;
}

interface MenuSheetProps {
	open: boolean;
	title: string;
	/** False entries are left out. */
	items: readonly (MenuItem | false)[];
	onClose: () => void;
}

export function MenuSheet({ items, ...sheet }: MenuSheetProps): ReactNode {
	return (
		<Sheet isMenu {...sheet}>
			<View className="border-t border-line">
				{items.map(
					(item) =>
						item && (
							<ListRow
								key={item.label}
								title={item.label}
								subtitle={item.hint}
								icon={item.icon}
								tone={item.danger ? "danger" : undefined}
								onPress={() => {
									sheet.onClose();
									item.onPress();
								}}
							/>
						),
				)}
			</View>
		</Sheet>
	);
}
