/** The system's count of consecutive clicks for the current press. Touches have none. */
export function getClickCount(): number | undefined {
	return undefined;
}
