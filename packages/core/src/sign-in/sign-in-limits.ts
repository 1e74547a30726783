export const signInLimits = {
	codeMinutes: 10,
	triesPerCode: 3,
	codesPerHour: 5,
	peoplePerClient: 50,
} as const;
