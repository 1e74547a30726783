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
	const openImports = imports.filter(
		(job) => isUnderWay(job) || job.preview?.uploadId,
	);
	const earlierImports = imports.filter((job) => !openImports.includes(job));
	return (
		<>
			<Text tone="muted">
				Bring your games and plays with you. Nothing is added twice, and any
				import can be undone.
			</Text>
			<ImportList title="In progress" imports={openImports} />
			<Columns
				left={
					bggConnected ? (
						<BggCard
							lastImport={earlierImports.find(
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
			<ImportList title="Earlier imports" imports={earlierImports} />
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
