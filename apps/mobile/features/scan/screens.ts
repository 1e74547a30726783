// Both routes import this module, because Metro moves code that two lazy chunks share into the first download.
export { BoxScanScreen } from "./box-scan-screen";
export { ScanScreen } from "./scan-screen";
