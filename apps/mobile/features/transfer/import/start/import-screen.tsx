import { Unloaded } from "@/features/rules/unloaded";
import { useOnline } from "@/lib/library/use-online";
import { Columns } from "@lidlift/ui/columns";
import { OfflineState } from "@lidlift/ui/offline-state";
import { Screen } from "@lidlift/ui/screen";
import { Text } from "@lidlift/ui/text";
import { useState, type ReactNode } from "react";
import { useImportList } from "../import-queries";
import { BggCard, BggNotConnectedCard } from "./bgg-card";
import { EarlierImports } from "./earlier-imports";
import { FileCard } from "./file-card";

function ImportOptions(): ReactNode {
	const isOnline = useOnline();
	const list = useImportList();
	const [username, setUsername] = useState("");
	if (!isOnline) return <OfflineState />;
	if (!list.data) return <Unloaded sources={[list]} />;

	return (
		<>
			<Text tone="muted">
				Bring your games and plays with you. Nothing is added twice, and any
				import can be undone.
			</Text>
			<Columns
				left={
					list.data.bggConnected ? (
						<BggCard username={username} onUsernameChange={setUsername} />
					) : (
						<BggNotConnectedCard />
					)
				}
				right={<FileCard isPrimary={username.trim() === ""} />}
			/>
			<EarlierImports imports={list.data.imports} />
		</>
	);
}

export function ImportScreen(): ReactNode {
	return (
		<Screen title="Import" backTo="/you" scroll>
			<ImportOptions />
		</Screen>
	);
}
