import { createContext } from "react";

/** True inside a picture. Other people read it, so it names the viewer where a screen says "You". */
export const IsPictureContext = createContext(false);
