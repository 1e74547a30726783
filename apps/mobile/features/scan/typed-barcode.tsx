import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { barcode } from "@lidlift/core/scan/schemas";
import { Button } from "@lidlift/ui/button";
import { TextField } from "@lidlift/ui/text-field";

export function TypedBarcode({
	onCode,
}: {
	onCode: (code: string) => void;
}): ReactNode {
	const [typed, setTyped] = useState("");
	const [problem, setProblem] = useState<string>();

	function lookUp() {
		const { data: code, error } = barcode.safeParse(typed);
		setProblem(error?.issues[0]?.message);
		if (!code) return;
		Keyboard.dismiss();
		setTyped("");
		onCode(code);
	}

	return (
		<View className="flex-1 flex-row items-start gap-2.5">
			<TextField
				label="Barcode digits"
				hideLabel
				placeholder="Or type the digits"
				inputMode="numeric"
				autoComplete="off"
				enterKeyHint="search"
				value={typed}
				error={problem}
				onChangeText={setTyped}
				onSubmitEditing={lookUp}
				className="flex-1"
				inputClassName={typed ? "font-mono" : undefined}
			/>
			<Button label="Look up" onPress={lookUp} />
		</View>
	);
}
