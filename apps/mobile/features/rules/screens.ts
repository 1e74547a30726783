// Every route imports this module, because Metro moves code that two lazy chunks share into the first download.
export { AssistantScreen } from "./assistant/assistant-screen";
export { GuideScreen } from "./guide/guide-screen";
export { ReaderScreen } from "./reader/reader-screen";
export { RulesScreen } from "./tab/rules-screen";
