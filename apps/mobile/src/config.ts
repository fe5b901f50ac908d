import Constants from 'expo-constants';
import operatorJson from '../operator.json';

interface OperatorLinks {
  privacy: string | null;
  terms: string | null;
}

export const operator: Omit<typeof operatorJson, 'links'> & { links: OperatorLinks } = operatorJson;

export const appVersion: string | undefined = Constants.expoConfig?.version;
