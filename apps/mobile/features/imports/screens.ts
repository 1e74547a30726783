// One async entry for all three routes. With separate entries, Metro would hoist
// their shared modules into the common chunk, which is part of the first load.
export { JobScreen } from "./job/job-screen";
export { PreviewScreen } from "./preview/preview-screen";
export { ImportScreen } from "./start/import-screen";
