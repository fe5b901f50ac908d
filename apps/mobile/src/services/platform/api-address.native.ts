import Constants from 'expo-constants';

export const apiUrl = (path: string): string => `${Constants.expoConfig?.extra?.apiUrl}${path}`;
