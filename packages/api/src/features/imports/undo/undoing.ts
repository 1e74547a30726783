import type { Turn } from "../turn";

/** The transaction in which one chunk of an import is taken back. */
export interface Undoing extends Pick<Turn, "db" | "viewer" | "jobId"> {
	/** An edit with a later stamp was made after the import. */
	startedAt: number;
}
