export { MeasuredCell as ListCell } from "./measured-cell";
