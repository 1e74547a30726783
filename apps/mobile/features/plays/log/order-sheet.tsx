import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@lidlift/ui/button";
import { Chip } from "@lidlift/ui/chip";
import { IconButton } from "@lidlift/ui/icon-button";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";

interface OrderItem {
	/** One player, or the players of one team. */
	seatIds: string[];
	name: string;
	/** 1-based. Null sorts last. */
	position: number | null;
}

interface OrderSheetProps {
	title: string;
	items: OrderItem[];
	allowsTies?: boolean;
	/** Receives each participant's 1-based position, or an empty map to clear the order. */
	onChange: (positionsById: Map<string, number>) => void;
	onClose: () => void;
}

function sortByPosition(items: OrderItem[]): OrderItem[] {
	const getPosition = ({ position }: OrderItem) =>
		position ?? Number.MAX_SAFE_INTEGER;
	return [...items].sort((a, b) => getPosition(a) - getPosition(b));
}

export function OrderSheet({
	title,
	items,
	allowsTies,
	onChange,
	onClose,
}: OrderSheetProps): ReactNode {
	const [order, setOrder] = useState(() => sortByPosition(items));
	// True at each index that shares the position of the row above.
	const [ties, setTies] = useState(() =>
		order.map(({ position }, index) =>
			Boolean(
				allowsTies && position && position === order[index - 1]?.position,
			),
		),
	);
	const getPosition = (index: number) => ties.lastIndexOf(false, index) + 1;

	function moveItem(item: OrderItem, toIndex: number) {
		const others = order.filter((other) => other !== item);
		setOrder([...others.slice(0, toIndex), item, ...others.slice(toIndex)]);
	}

	function submitOrder(submitted: OrderItem[]) {
		onChange(
			new Map(
				submitted.flatMap(({ seatIds }, index) =>
					seatIds.map((id) => [id, getPosition(index)] as const),
				),
			),
		);
		onClose();
	}

	return (
		<Sheet
			open
			title={title}
			onClose={onClose}
			footer={
				<>
					<Button label="Clear" onPress={() => submitOrder([])} />
					<Button
						label="Use this order"
						variant="primary"
						onPress={() => submitOrder(order)}
						className="flex-1"
					/>
				</>
			}
		>
			<View>
				{order.map((item, index) => (
					<View
						key={item.seatIds.join()}
						className="flex-row items-center gap-1 border-b border-line py-1"
					>
						<Text tone="accent" className="min-w-7 font-mono-bold">
							{getPosition(index)}
						</Text>
						<Text variant="strong" numberOfLines={2} className="flex-1">
							{item.name}
						</Text>
						{allowsTies && index > 0 && (
							<Chip
								label="Tie"
								aria-label={`${item.name} tied with ${order[index - 1]?.name}`}
								selected={ties[index]}
								onPress={() =>
									setTies(
										ties.map((isTied, tieIndex) =>
											tieIndex === index ? !isTied : isTied,
										),
									)
								}
							/>
						)}
						<IconButton
							icon="arrow-up"
							label={`Move ${item.name} up`}
							disabled={index === 0}
							onPress={() => moveItem(item, index - 1)}
						/>
						<IconButton
							icon="arrow-down"
							label={`Move ${item.name} down`}
							disabled={index === order.length - 1}
							onPress={() => moveItem(item, index + 1)}
						/>
					</View>
				))}
			</View>
		</Sheet>
	);
}
