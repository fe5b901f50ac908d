export const lineTestRoutes = {};
