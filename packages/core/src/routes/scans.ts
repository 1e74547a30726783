export const scanRoutes = {};
