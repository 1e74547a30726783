import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { limits } from "@lidlift/core/limits";
import { Button } from "@lidlift/ui/button";
import { Columns } from "@lidlift/ui/columns";
import { Text } from "@lidlift/ui/text";
import { Seats } from "@/features/people/seats";
import { CreateDialog } from "./create-dialog";
import { JoinDialog } from "./join-dialog";
import { SharingRules } from "./sharing-rules";
import { ShelfPreview } from "./shelf-preview";

export function NoHousehold({
	invitedWith,
	onAnswered,
}: {
	invitedWith: string | undefined;
	onAnswered: () => void;
}): ReactNode {
	const [step, setStep] = useState<"create" | "join">();
	function close() {
		setStep(undefined);
		onAnswered();
	}
	return (
		<>
			<Columns
				left={
					<Seats label="Your table">
						<ShelfPreview place="your shelf" />
					</Seats>
				}
				right={
					<>
						<View className="gap-1">
							<Text variant="heading" level={2}>
								One shelf for the whole home
							</Text>
							<Text tone="muted">
								Up to {limits.householdSize} people share one collection, each
								with their own sign-in. It's free.
							</Text>
						</View>
						<View className="gap-3">
							<Button
								label="Create a household"
								icon="home-plus-outline"
								variant="primary"
								onPress={() => setStep("create")}
							/>
							<Button
								label="Join with a code"
								icon="ticket-confirmation-outline"
								onPress={() => setStep("join")}
							/>
						</View>
						<SharingRules />
					</>
				}
			/>
			{step === "create" && <CreateDialog onClose={close} />}
			{step === "join" || invitedWith ? (
				<JoinDialog invitedWith={invitedWith} onClose={close} />
			) : null}
		</>
	);
}
