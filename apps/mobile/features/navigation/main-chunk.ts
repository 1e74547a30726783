// One web chunk for two groups of screens that share the forms, stats and pictures. Each group is evaluated on its own.
export * as coreScreens from "./core-screens";
export * as socialScreens from "./social-screens";
