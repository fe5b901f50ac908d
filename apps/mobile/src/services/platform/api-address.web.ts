// The backend serves the web app, except under the development server.
const origin = __DEV__ ? process.env.EXPO_PUBLIC_API_URL : location.origin;

export const apiUrl = (path: string): string => `${origin}${path}`;
