import { render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Text } from "@lidlift/ui/text";

test.each(["onPress", "onLayout"])(
	"passes %s to the native text",
	(propName) => {
		const handler = jest.fn();
		render(<Text testID="name" {...{ [propName]: handler }} />);
		expect(screen.getByTestId("name")).toHaveProp(propName, handler);
	},
);

test("exposes the native text through ref", () => {
	const ref = createRef();
	render(<Text ref={ref} />);
	expect(ref.current).toHaveProperty("measure");
});
