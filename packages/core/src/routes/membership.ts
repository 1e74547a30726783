export const membershipRoutes = {};
