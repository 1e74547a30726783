export const friendRoutes = {};
