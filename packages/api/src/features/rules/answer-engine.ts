export interface AnswerRequest {
	question: string;
	/** From the person's own rulebook, the best first. BoardGameGeek's data, even a game's name, never goes to an engine. */
	passages: { page: number; heading: string; text: string }[];
	/** Aborts when the answer is no longer awaited. */
	signal: AbortSignal;
}

export interface WordedAnswer {
	answer: string;
	citedPages: number[];
}

/** Words an answer from passages that the server has found. A rejection costs the person no question. */
export interface AnswerEngine {
	answer(request: AnswerRequest): Promise<WordedAnswer>;
}
