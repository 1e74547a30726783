import { Fragment, useState, type ReactNode } from "react";
import { View } from "react-native";
import { TextButton } from "@lidlift/ui/text-button";

interface PagedRowsProps<Entry> {
	entries: readonly Entry[];
	renderRow: (entry: Entry) => ReactNode;
}

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

export function PagedRows<Entry>({
	entries,
	renderRow,
}: PagedRowsProps<Entry>): ReactNode {
	const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
	return (
		<View>
			{entries.slice(0, rowCount).map((entry, index) => (
				<Fragment key={index}>{renderRow(entry)}</Fragment>
			))}
			{entries.length > rowCount && (
				<TextButton
					label="Show more"
					className="-mb-2 self-start"
					onPress={() => setRowCount(rowCount + PAGE_SIZE)}
				/>
			)}
		</View>
	);
}
