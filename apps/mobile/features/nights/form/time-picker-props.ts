export interface TimePickerProps {
	label: string;
	/** "19:30", in the device's time zone. */
	value: string;
	onChange: (time: string) => void;
}
