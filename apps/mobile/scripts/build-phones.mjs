import { expoExport } from "./expo-export.mjs";

// Hermes's compiler has no build for Linux on Arm, and a store build compiles the bytecode itself.
expoExport(
	"--platform ios --platform android --no-bytecode --output-dir dist-phones",
);
