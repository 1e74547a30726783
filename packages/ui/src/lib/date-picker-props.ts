/** Days are "YYYY-MM-DD": the day on the person's own calendar, never an instant. */
export interface DatePickerProps {
	label: string;
	text: string;
	value: string | null;
	max?: string;
	onChange: (day: string) => void;
}
