// The parts of a phone that jest-expo leaves without behaviour.

jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual(
		"@react-native-async-storage/async-storage/jest/async-storage-mock",
	),
);

jest.mock("expo-secure-store", () => {
	const keychain = new Map();
	return {
		getItemAsync: async (key) => keychain.get(key) ?? null,
		setItemAsync: async (key, value) => void keychain.set(key, value),
		deleteItemAsync: async (key) => void keychain.delete(key),
	};
});

jest.mock("expo-crypto", () => ({
	...jest.requireActual("expo-crypto"),
	randomUUID: jest.requireActual("node:crypto").randomUUID,
}));

jest.mock("expo-network", () => ({
	addNetworkStateListener: () => ({ remove() {} }),
}));

// On Android the package throws on import when its TurboModules are not registered.
jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: "DateTimePicker",
	DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("expo-localization", () => ({
	getLocales: jest.fn(() => [
		{
			languageTag: "en-US",
			decimalSeparator: ".",
			digitGroupingSeparator: ",",
		},
	]),
	getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
}));
