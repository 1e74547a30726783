import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Card } from "@lidlift/ui/card";
import { Columns } from "@lidlift/ui/columns";
import { ListRow } from "@lidlift/ui/list-row";
import { Mark } from "@lidlift/ui/mark";
import { Screen } from "@lidlift/ui/screen";
import { Text } from "@lidlift/ui/text";
import { BggCredit } from "@/features/games/bgg-credit";
import { RowGroup } from "./row-group";

export function AboutScreen(): ReactNode {
	return (
		<Screen title="About" backTo="/you" scroll refreshable={false}>
			<Columns
				left={
					<>
						<Card className="items-center px-6 py-8">
							<Mark size={64} />
							<Text variant="title" level={2} className="pt-2">
								Lidlift
							</Text>
							<Text variant="mono">
								Version {Constants.expoConfig?.version}
							</Text>
							<Text tone="muted" className="text-center">
								Your shelf, your plays and the games you share with friends.
								Free, with no ads.
							</Text>
						</Card>
						<RowGroup label="Who sees what">
							<ListRow
								icon="lock-outline"
								title="Only you"
								subtitle="Ratings, favorites, private notes and your email address"
							/>
							<ListRow
								icon="home-outline"
								title="Your household"
								subtitle="The shared shelf, wishlist and rulebooks"
							/>
							<ListRow
								icon="account-multiple-outline"
								title="Friends"
								subtitle="Owned games with their tags, and the plays that you tag them in"
							/>
							<ListRow
								icon="link-variant"
								title="Anyone with your link"
								subtitle="The shelf, wishlist or game night that you made it for"
							/>
						</RowGroup>
					</>
				}
				right={
					<RowGroup label="Credits">
						<ListRow
							icon="format-font"
							title="Geist and JetBrains Mono"
							subtitle="Typefaces by Vercel and JetBrains, under the SIL Open Font License"
						/>
						<ListRow
							icon="shape-outline"
							title="Material Design Icons"
							subtitle="By Pictogrammers, under the Apache License 2.0"
						/>

						<ListRow
							icon="source-branch"
							title="Open source"
							subtitle="Expo, React Native, Express, PostgreSQL, PDFium, Tesseract, ZXing and many more"
						/>
						<ListRow
							icon="database-outline"
							title="BoardGameGeek"
							subtitle="Game facts, covers and imports, where this Lidlift is connected to it"
						/>
						<BggCredit />
					</RowGroup>
				}
			/>
		</Screen>
	);
}
