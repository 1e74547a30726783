import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { VirtualList } from "@lidlift/ui/virtual-list";

function NameList({ names }) {
	return (
		<VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
	);
}

// The list renders its last rows in a later frame, outside any act().
beforeEach(() => {
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

test("ignores a layout event that arrives after its row was removed", async () => {
	render(<NameList names={["Azul", "Root"]} />);
	let cell = await screen.findByText("Root");
	while (!cell.props.onLayout) cell = cell.parent;
	const { onLayout } = cell.props;

	screen.rerender(<NameList names={["Azul"]} />);

	expect(() =>
		onLayout({ nativeEvent: { layout: { width: 390, height: 64 } } }),
	).not.toThrow();
});
