import { useWindowDimensions } from 'react-native';

/** From this text size, a long word needs the room of the icon beside it. */
const LARGE_TEXT = 1.6;

export const useRoomForIcon = (): boolean => useWindowDimensions().fontScale < LARGE_TEXT;
