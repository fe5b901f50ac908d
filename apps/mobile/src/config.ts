import Constants from 'expo-constants';
import operatorJson from '../operator.json';

interface OperatorLinks {
  privacy: string | null;
  terms: string | null;
}

export const operator: Omit<typeof operatorJson, 'links'> & { links: OperatorLinks } = operatorJson;

export const appVersion: string | undefined = Constants.expoConfig?.version;

/** The phone's backend. The web app is served by its backend, and calls its own origin. */
export const phoneApiUrl: string = process.env.EXPO_PUBLIC_API_URL ?? operator.apiUrl;
