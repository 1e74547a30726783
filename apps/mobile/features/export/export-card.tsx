import type { ReactNode } from "react";
import { exportFiles } from "@lidlift/core/export/format";
import type { ArchivePart } from "@lidlift/core/export/routes";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import type { IconName } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import type { ExportKind } from "./save-export";
import { TransferHeading } from "./transfer-heading";
import { useExport } from "./use-export";

interface ExportButtonProps {
	kind: ExportKind;
	label: string;
	archivePart: ArchivePart;
	disabled?: boolean;
}

function ExportButton({
	kind,
	label,
	archivePart,
	disabled,
}: ExportButtonProps): ReactNode {
	const { start, busy } = useExport(kind, archivePart);
	return (
		<Button
			label={label}
			icon="tray-arrow-up"
			variant={kind === "archive" ? "primary" : "outline"}
			busy={busy}
			disabled={disabled}
			onPress={start}
		/>
	);
}

interface ExportCardProps {
	kind: ExportKind;
	icon: IconName;
	title: string;
	amount: string;
	description: string;
	partCount?: number;
	disabled?: boolean;
	children?: ReactNode;
}

export function ExportCard({
	kind,
	icon,
	title,
	amount,
	description,
	partCount = 1,
	disabled,
	children,
}: ExportCardProps): ReactNode {
	return (
		<Card className="gap-3 p-4">
			<TransferHeading
				icon={icon}
				title={title}
				caption={`${exportFiles[kind]} · ${amount}`}
			/>
			<Text variant="muted">{description}</Text>
			{children}
			{Array.from({ length: partCount }, (_, index) => (
				<ExportButton
					key={index}
					kind={kind}
					label={
						partCount > 1
							? `Export part ${index + 1} of ${partCount}`
							: `Export ${title.toLowerCase()}`
					}
					archivePart={{ part: index + 1, partCount }}
					disabled={disabled}
				/>
			))}
		</Card>
	);
}
