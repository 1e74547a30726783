import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";

interface OptionSheetProps<Value> {
	open: boolean;
	title: string;
	options: readonly {
		value: Value;
		label: string;
		hint?: string;
		icon?: IconName;
	}[];
	value: Value;
	onChange: (value: Value) => void;
	onClose: () => void;
}

export function OptionSheet<Value>({
	options,
	value,
	onChange,
	...sheet
}: OptionSheetProps<Value>): ReactNode {
	return (
		<Sheet {...sheet}>
			<View
				role="radiogroup"
				aria-label={sheet.title}
				className="border-t border-line"
			>
				{options.map((option, index) => {
					const chosen = option.value === value;
					return (
						<ListRow
							key={index}
							role="radio"
							repeatable={false}
							aria-checked={chosen}
							title={option.label}
							subtitle={option.hint}
							icon={option.icon}
							tone={chosen ? "accent" : undefined}
							trailing={chosen && <Icon name="check" tone="accent" />}
							onPress={() => {
								sheet.onClose();
								onChange(option.value);
							}}
						/>
					);
				})}
			</View>
		</Sheet>
	);
}
