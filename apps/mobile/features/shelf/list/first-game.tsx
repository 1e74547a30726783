import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@lidlift/ui/button";
import { Cover } from "@lidlift/ui/cover";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Icon } from "@lidlift/ui/icon";

function ShelfWithAGap(): ReactNode {
	return (
		<View className="w-full max-w-[300px] flex-row items-end justify-center gap-2.5 self-center border-b-4 border-line">
			<Cover name="Left box" size={72} titleMode="none" />
			<View className="h-24 w-24 items-center justify-center border border-dashed border-accent">
				<Icon name="plus" tone="accent" size={32} />
			</View>
			<Cover name="Right box" size={60} />
		</View>
	);
}

export function FirstGame(): ReactNode {
	return (
		<EmptyState
			art={<ShelfWithAGap />}
			title="Add your first game"
			message="Find it by name, scan the box, or bring your whole collection with you."
		>
			<Button
				label="Search"
				icon="magnify"
				variant="primary"
				href="/add-game"
			/>
			<Button label="Scan" icon="barcode-scan" href="/scan" />
			<Button label="Import" icon="tray-arrow-down" href="/import" />
		</EmptyState>
	);
}
