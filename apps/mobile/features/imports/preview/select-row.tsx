import { useState, type ReactNode } from "react";
import { Chip } from "@lidlift/ui/chip";
import { ListRow } from "@lidlift/ui/list-row";
import { OptionSheet } from "@lidlift/ui/option-sheet";
import { Text } from "@lidlift/ui/text";

interface SelectRowProps<Value> {
	title: string;
	caption?: string;
	/** The title of the option sheet. */
	question: string;
	options: readonly { value: Value; label: string; hint?: string }[];
	/** Null is rendered as unset. */
	value: Value;
	onChange: (value: Value) => void;
}

export function SelectRow<Value>({
	title,
	caption,
	question,
	options,
	value,
	onChange,
}: SelectRowProps<Value>): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	const label =
		options.find((option) => option.value === value)?.label ?? "Choose";
	return (
		<>
			<ListRow
				title={title}
				subtitle={
					caption ? (
						<Text variant="mono" numberOfLines={1}>
							{caption}
						</Text>
					) : null
				}
				actions={
					<Chip
						label={label}
						aria-label={`${title}: ${label}`}
						dropdown
						selected={value !== null}
						onPress={() => setIsOpen(true)}
						className="max-w-[50%]"
					/>
				}
			/>
			<OptionSheet
				open={isOpen}
				title={question}
				options={options}
				value={value}
				onChange={onChange}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
