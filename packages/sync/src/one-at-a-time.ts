type Turn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs each piece of work once the ones before it have settled. */
export function oneAtATime(): Turn {
	let last: Promise<unknown> = Promise.resolve();
	return (work) => {
		const result = last.then(work);
		last = result.catch(() => undefined);
		return result;
	};
}
