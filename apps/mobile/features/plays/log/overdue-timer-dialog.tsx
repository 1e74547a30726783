import { useState, type ReactNode } from "react";
import { plural } from "@lidlift/core/words";
import { Dialog } from "@lidlift/ui/dialog";
import { SuggestionField } from "./suggestion-field";

interface OverdueTimerDialogProps {
	timerMinutes: number;
	/** Receives the minutes as typed, which may be blank. */
	onConfirm: (duration: string) => void;
	onClose: () => void;
}

export function OverdueTimerDialog({
	timerMinutes,
	onConfirm,
	onClose,
}: OverdueTimerDialogProps): ReactNode {
	const [duration, setDuration] = useState("");
	const hours = plural(Math.round(timerMinutes / 60), "hour");
	return (
		<Dialog
			open
			title="How long did you play?"
			message={`The timer has been running for ${hours}.`}
			confirmLabel="Save"
			onConfirm={() => onConfirm(duration)}
			onClose={onClose}
		>
			<SuggestionField
				label="Minutes played"
				inputMode="numeric"
				enterKeyHint="done"
				value={duration}
				suggestions={[{ name: String(timerMinutes), label: `All ${hours}` }]}
				onChangeText={setDuration}
			/>
		</Dialog>
	);
}
