import { exportFiles } from "@lidlift/core/export/format";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { Icon, type IconName } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ExportKind } from "./save-export";
import { useExport } from "./use-export";

interface ExportCardProps {
	kind: ExportKind;
	icon: IconName;
	title: string;
	amount: string;
	holds: string;
	disabled?: boolean;
	children?: ReactNode;
}

export function ExportCard({
	kind,
	icon,
	title,
	amount,
	holds,
	disabled,
	children,
}: ExportCardProps): ReactNode {
	const { start, busy } = useExport(kind);
	return (
		<Card className="gap-3 p-4">
			<View className="flex-row items-center gap-3">
				<View className="h-11 w-11 items-center justify-center bg-tint">
					<Icon name={icon} tone="accent" size={24} />
				</View>
				<View className="flex-1">
					<Text variant="strong" level={2}>
						{title}
					</Text>
					<Text variant="mono">
						{exportFiles[kind]} · {amount}
					</Text>
				</View>
			</View>
			<Text variant="muted">{holds}</Text>
			{children}
			<Button
				label={`Export ${title.toLowerCase()}`}
				icon="tray-arrow-up"
				variant={kind === "archive" ? "primary" : "outline"}
				busy={busy}
				disabled={disabled}
				onPress={start}
			/>
		</Card>
	);
}
