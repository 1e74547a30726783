import type { ReactNode } from "react";
import { exportFiles } from "@lidlift/core/export/format";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import type { IconName } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import type { ExportKind } from "./save-export";
import { TransferHeading } from "./transfer-heading";
import { useExport } from "./use-export";

interface ExportCardProps {
	kind: ExportKind;
	icon: IconName;
	title: string;
	amount: string;
	description: string;
	disabled?: boolean;
	children?: ReactNode;
}

export function ExportCard({
	kind,
	icon,
	title,
	amount,
	description,
	disabled,
	children,
}: ExportCardProps): ReactNode {
	const { start, busy } = useExport(kind);
	return (
		<Card className="gap-3 p-4">
			<TransferHeading
				icon={icon}
				title={title}
				caption={`${exportFiles[kind]} · ${amount}`}
			/>
			<Text variant="muted">{description}</Text>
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
