export { SharedPageScreen } from "./shared-page-screen";
export { UnsubscribeScreen } from "./unsubscribe-screen";
