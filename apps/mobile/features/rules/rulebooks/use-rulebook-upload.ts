import { useMutation } from "@tanstack/react-query";
import { isCancel } from "axios";
import { useState } from "react";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { api } from "@/lib/api";
import { usePull } from "@/lib/library/use-pull";
import { pickFile } from "@/lib/pick-file";
import { refreshRules } from "../rules-queries";

interface Transfer {
	name: string;
	/** From 0 to 1. */
	progress: number;
	cancel: () => void;
}

export interface RulebookUpload {
	start: () => void;
	transfer: Transfer | null;
	error: Error | null;
}

export function useRulebookUpload(
	gameId: string,
	onUploaded: (rulebook: Rulebook) => void,
): RulebookUpload {
	const pull = usePull();
	const [transfer, setTransfer] = useState<Transfer | null>(null);

	async function pickAndSend(): Promise<void> {
		const picked = await pickFile(
			"application/pdf",
			rulesRoutes.uploadRulebook.file,
		);
		if (!picked) return;
		const stopper = new AbortController();
		const report = ({ progress = 0 }) =>
			setTransfer({
				name: picked.name,
				progress,
				cancel: () => stopper.abort(),
			});
		report({});
		// A game that was entered by hand may still be waiting in the queue.
		await pull();
		onUploaded(
			await api.call(
				rulesRoutes.uploadRulebook,
				{ body: { gameId }, file: picked.file },
				{ signal: stopper.signal, onUploadProgress: report },
			),
		);
		await refreshRules();
	}

	const { mutate, error, isPending } = useMutation({
		mutationFn: pickAndSend,
		onMutate: () => setTransfer(null),
	});
	return {
		start: () => mutate(),
		transfer: isPending ? transfer : null,
		error: isCancel(error) ? null : error,
	};
}
