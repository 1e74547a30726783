import type { JSXElementConstructor } from "react";
import { View } from "react-native";
import type { BoxProps } from "../lib/box-props";

/** A View without events or a ref, which a browser renders faster: use it in list rows. An absolute child needs `relative`. */
export const Box: JSXElementConstructor<BoxProps> = View;
