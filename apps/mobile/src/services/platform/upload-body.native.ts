import { randomUploadBytes } from '@modem/core';
import { getRandomValues } from 'expo-crypto';

export const createUploadBodies = (): ((length: number) => BodyInit) =>
  randomUploadBytes(getRandomValues);
