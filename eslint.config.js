import { base } from "@lidlift/eslint-config/base";
import { boundaries } from "@lidlift/eslint-config/boundaries";

export default [...base, ...boundaries];
