import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const NAME = 'modem.phone-id';

/** Random, and outlives sign-out: by it the backend lets this phone in while strangers guess. */
export async function phoneId(): Promise<string> {
  const stored = await AsyncStorage.getItem(NAME);
  if (stored) return stored;
  const id = randomUUID();
  await AsyncStorage.setItem(NAME, id);
  return id;
}
