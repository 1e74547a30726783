import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { checkInput } from "@lidlift/core/http/check-input";
import { moderationRoutes } from "@lidlift/core/moderation/routes";
import {
	REPORT_REASON_LABELS,
	reportReason,
	type ReportReason,
	type ReportSubject,
} from "@lidlift/core/moderation/schemas";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { Button } from "@lidlift/ui/button";
import { useDiscardGuard } from "@lidlift/ui/discard-guard";
import { Icon } from "@lidlift/ui/icon";
import { showToast } from "@lidlift/ui/lib/toast";
import { ListRow } from "@lidlift/ui/list-row";
import { Notice } from "@lidlift/ui/notice";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { TextField } from "@lidlift/ui/text-field";
import { getFirstName } from "@/features/people/first-name";
import { api } from "@/lib/api";

interface ReportSheetProps {
	person: Pick<PublicProfile, "id" | "displayName">;
	subject: ReportSubject;
	onClose: () => void;
}

export function ReportSheet({
	person,
	subject,
	onClose,
}: ReportSheetProps): ReactNode {
	const name = getFirstName(person);
	const [reason, setReason] = useState<ReportReason>();
	const [details, setDetails] = useState("");
	const guard = useDiscardGuard(details.trim() !== "");
	const report = useMutation({
		async mutationFn() {
			const route = moderationRoutes.createReport;
			const body = { profileId: person.id, subject, reason, details };
			await api.call(route, checkInput(route, { body }));
		},
		onSuccess() {
			onClose();
			showToast("Report sent. Thank you.");
		},
	});

	function selectReason(option: ReportReason) {
		setReason(option);
		if (report.isError) report.reset();
	}

	return (
		<Sheet
			open
			title={`Report ${name}`}
			onClose={() => guard.requestExit(onClose)}
			footer={
				<Button
					label="Send report"
					variant="primary"
					busy={report.isPending}
					onPress={() => report.mutate()}
					className="flex-1"
				/>
			}
		>
			<Text variant="muted">
				This goes to the people who run Lidlift, with your email address so that
				they can reply. {name} won't be told.
			</Text>
			<View role="radiogroup" aria-label="Reason">
				{reportReason.options.map((option) => (
					<ListRow
						key={option}
						role="radio"
						aria-checked={option === reason}
						title={REPORT_REASON_LABELS[option]}
						leading={
							<Icon
								name={option === reason ? "radiobox-marked" : "radiobox-blank"}
								tone={option === reason ? "accent" : "muted"}
								size={22}
							/>
						}
						onPress={() => selectReason(option)}
					/>
				))}
			</View>
			{report.error && <Notice tone="danger" message={report.error.message} />}
			<TextField
				label="What happened? (optional)"
				multiline
				value={details}
				onChangeText={setDetails}
			/>
			{guard.dialog}
		</Sheet>
	);
}
