/** A browser tells nothing of its Wi-Fi. */
export const readPhoneSignal = async (): Promise<null> => null;
