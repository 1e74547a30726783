import type { SeatValues } from "@lidlift/forms/play/play-values";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";

export interface SeatingProps {
	seats: SeatValues[];
	change: PlayForm["change"];
}
