export const wifiRoutes = {};
