import { useState, type ReactNode } from "react";
import { View } from "react-native";
import {
	personalLinkKind,
	type PersonalLinkKind,
	type ShareLink,
} from "@lidlift/core/links/schemas";
import { Button } from "@lidlift/ui/button";
import { ListRow } from "@lidlift/ui/list-row";
import { Screen } from "@lidlift/ui/screen";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { RequestFallback } from "@/lib/request-fallback";
import { toastFailure } from "@/lib/toast-failure";
import { ActiveLinkRow } from "./active-link-row";
import { LINK_KINDS } from "./link-kinds";
import { useFindOrCreateLink, useLinks } from "./link-queries";
import { LinkSheet } from "./link-sheet";

interface NewLinkRowProps {
	kind: PersonalLinkKind;
	onCreated: (link: ShareLink) => void;
}

function NewLinkRow({ kind, onCreated }: NewLinkRowProps): ReactNode {
	const creation = useFindOrCreateLink();
	const { label, icon, disclosure } = LINK_KINDS[kind];
	return (
		<ListRow
			icon={icon}
			title={label}
			subtitle={disclosure}
			actions={
				<Button
					label="Create"
					aria-label={`Create: ${label}`}
					size="small"
					busy={creation.isPending}
					onPress={() =>
						toastFailure(creation.mutateAsync(kind).then(onCreated))
					}
				/>
			}
		/>
	);
}

function LinkSections({ links }: { links: ShareLink[] }): ReactNode {
	const [openLink, setOpenLink] = useState<ShareLink>();
	const unusedKinds = personalLinkKind.options.filter(
		(kind) => !links.some((link) => link.kind === kind),
	);
	return (
		<>
			<Text tone="muted">
				Nothing is public until you make a link. Anyone who has a link can open
				it without an account, until you turn it off.
			</Text>
			{links.length > 0 && (
				<View>
					<SectionLabel>Active</SectionLabel>
					{links.map((link) => (
						<ActiveLinkRow
							key={link.id}
							link={link}
							onPress={() => setOpenLink(link)}
						/>
					))}
				</View>
			)}
			{unusedKinds.length > 0 && (
				<View>
					<SectionLabel>Make a link</SectionLabel>
					{unusedKinds.map((kind) => (
						<NewLinkRow key={kind} kind={kind} onCreated={setOpenLink} />
					))}
				</View>
			)}
			{openLink && (
				<LinkSheet
					kind={openLink.kind}
					url={openLink.url}
					onClose={() => setOpenLink(undefined)}
				/>
			)}
		</>
	);
}

export function LinksScreen(): ReactNode {
	const { data: links, error, refetch } = useLinks();
	return (
		<Screen title="Shared links" backTo="/settings" width="narrow" scroll>
			{links ? (
				<LinkSections links={links} />
			) : (
				<RequestFallback error={error} onRetry={refetch} />
			)}
		</Screen>
	);
}
