export interface AnswerEngine {
	answer(request: {
		question: string;
		passages: { page: number; text: string }[];
	}): Promise<{ answer: string; citedPages: number[] }>;
}
