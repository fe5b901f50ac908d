// React holds back a screen whose code has to be fetched for 300 ms, and each layout above it
// again, so those of a launch come with the first script.
import '@/app/(tabs)/_layout';
import '@/app/(tabs)/modem/_layout';
import '@/app/(tabs)/modem/index';
import '@/app/(tabs)/more/_layout';
import '@/app/(tabs)/support/_layout';
import '@/app/_layout';
import '@/app/choose-line';
import '@/app/index';
import '@/app/sign-in';
import { ctx as screens } from 'expo-router/_ctx';
import 'expo-router/entry';
import { openLineStore } from '@/services/account/launch';

// The others follow, so that they open at once, and also when the line is down.
const loadOthers = (): void => void Promise.allSettled(screens.keys().map(screens));
// Safari has no idle callbacks.
const whenIdle = globalThis.requestIdleCallback ?? setTimeout;
void Promise.resolve(openLineStore.getState()?.line.firstLook).then(() => whenIdle(loadOthers));
