import { useState, type ReactNode } from "react";
import { isUnderWay } from "@lidlift/core/imports/job-schemas";
import { Columns } from "@lidlift/ui/columns";
import { OfflineState } from "@lidlift/ui/offline-state";
import { Screen } from "@lidlift/ui/screen";
import { Text } from "@lidlift/ui/text";
import { Unloaded } from "@/features/rules/unloaded";
import { useOnline } from "@/lib/library/use-online";
import { useImportList } from "../import-queries";
import { BggCard, BggNotConnectedCard } from "./bgg-card";
import { FileCard } from "./file-card";
import { ImportList } from "./import-list";

function ImportOptions(): ReactNode {
	const isOnline = useOnline();
	const list = useImportList();
	const [username, setUsername] = useState("");
	if (!isOnline) return <OfflineState />;
	if (!list.data) return <Unloaded sources={[list]} />;

	const { imports, bggConnected } = list.data;
	return (
		<>
			<Text tone="muted">
				Bring your games and plays with you. Nothing is added twice, and any
				import can be undone.
			</Text>
			<ImportList title="In progress" imports={imports.filter(isUnderWay)} />
			<Columns
				left={
					bggConnected ? (
						<BggCard
							lastImport={imports.find(
								({ source, state }) => source === "bgg" && state === "done",
							)}
							username={username}
							onUsernameChange={setUsername}
						/>
					) : (
						<BggNotConnectedCard />
					)
				}
				right={<FileCard isPrimary={username.trim() === ""} />}
			/>
			<ImportList
				title="Earlier imports"
				imports={imports.filter((job) => !isUnderWay(job))}
			/>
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
