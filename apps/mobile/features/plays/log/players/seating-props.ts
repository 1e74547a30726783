import type { ParticipantValues } from "@lidlift/forms/play/play-values";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";

export interface SeatingProps {
	seats: ParticipantValues[];
	change: PlayForm["change"];
}
