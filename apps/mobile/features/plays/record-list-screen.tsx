import {
	useState,
	type ComponentProps,
	type ReactElement,
	type ReactNode,
} from "react";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { HeaderButton } from "@lidlift/ui/header-button";
import { Screen } from "@lidlift/ui/screen";
import { ScreenList } from "@lidlift/ui/screen-list";
import { PlaysLoader } from "./plays-loader";

interface RecordListScreenProps<Item> {
	title: string;
	items: Item[];
	renderItem: (item: Item) => ReactElement;
	emptyState: ComponentProps<typeof EmptyState>;
	createLabel: string;
	CreateFlow: (props: { onClose: () => void }) => ReactNode;
}

/** A list under the Plays tab whose rows depend on the plays. Its create button is in the header, or in the empty state. */
export function RecordListScreen<Item>({
	title,
	items,
	renderItem,
	emptyState,
	createLabel,
	CreateFlow,
}: RecordListScreenProps<Item>): ReactNode {
	const [isCreating, setCreating] = useState(false);
	const createButtonProps = {
		label: createLabel,
		icon: "plus",
		variant: "primary",
		onPress: () => setCreating(true),
	} as const;

	return (
		<Screen
			title={title}
			backTo="/plays"
			width="narrow"
			actions={
				items.length > 0 && (
					<HeaderButton {...createButtonProps} shortLabel="New" />
				)
			}
		>
			<PlaysLoader>
				<ScreenList
					data={items}
					renderItem={({ item }) => renderItem(item)}
					ListEmptyComponent={
						<EmptyState {...emptyState}>
							<Button {...createButtonProps} />
						</EmptyState>
					}
				/>
			</PlaysLoader>
			{isCreating && <CreateFlow onClose={() => setCreating(false)} />}
		</Screen>
	);
}
