import type { ReactNode } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import type { Plan } from "@lidlift/core/membership/billing";
import { createStore, useStore } from "@lidlift/ui/lib/store";

const OUTCOMES = ["Pay", "Decline the card", "Cancel"] as const;
type Outcome = (typeof OUTCOMES)[number];

const openSale = createStore<{
	plan: Plan;
	settle: (outcome: Outcome) => void;
} | null>(null);

export function askAtTill(plan: Plan): Promise<Outcome> {
	return new Promise<Outcome>((settle) =>
		openSale.set({ plan, settle }),
	).finally(() => openSale.set(null));
}

/** Stands for the system's payment sheet, so it keeps out of the app's look. */
export function Till(): ReactNode {
	const sale = useStore(openSale);
	if (!sale) return null;
	const { plan, settle } = sale;
	return (
		<Modal
			transparent
			aria-label="Test store"
			onRequestClose={() => settle("Cancel")}
		>
			<View style={styles.backdrop}>
				<View style={styles.sheet}>
					<Text style={styles.title}>Test store</Text>
					<Text style={styles.message}>
						Lidlift membership, {plan.price} a {plan.period}. No money moves.
					</Text>
					{OUTCOMES.map((outcome) => (
						<Pressable
							key={outcome}
							role="button"
							style={styles.choice}
							onPress={() => settle(outcome)}
						>
							<Text style={styles.choiceText}>{outcome}</Text>
						</Pressable>
					))}
				</View>
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	backdrop: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: "#000a",
	},
	sheet: { width: 280, borderRadius: 14, backgroundColor: "#fff" },
	title: {
		paddingTop: 20,
		textAlign: "center",
		fontSize: 17,
		fontWeight: "600",
	},
	message: { padding: 16, textAlign: "center", color: "#333" },
	choice: { padding: 14, borderTopWidth: 1, borderColor: "#ddd" },
	choiceText: { textAlign: "center", fontSize: 16, color: "#0b57d0" },
});
