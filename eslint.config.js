import { base } from "@lidlift/eslint-config/base";
import { boundaries } from "@lidlift/eslint-config/boundaries";
import { featureLayout } from "@lidlift/eslint-config/features";

export default [...base, ...boundaries, ...featureLayout];
