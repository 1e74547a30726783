/** Caches `compute`'s result for as long as its argument lives. The argument must not be mutated. */
export function memoizeByIdentity<Input extends object, Output>(
	compute: (input: Input) => Output,
): (input: Input) => Output {
	const outputs = new WeakMap<Input, Output>();
	return (input) => {
		let output = outputs.get(input);
		if (output === undefined) {
			output = compute(input);
			outputs.set(input, output);
		}
		return output;
	};
}
