import 'expo-router/entry';
import { AppState } from 'react-native';
import { launch } from '@/services/account/launch';

// The system also starts the app for a background task, which must leave the modem alone.
if (AppState.currentState === 'active') void launch();
