// The package's `exports` resolve to exact files, so the platform variant needs a relative import.
export { Box } from "./platform-box";
