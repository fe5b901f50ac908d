import { launch } from '@/services/account/launch';

// Opening Home directly saves the render in which the entrance would lead there.
if (location.pathname === '/') history.replaceState(null, '', '/modem');
// The first requests leave within the launch's own task, and the screens load while they travel.
// eslint-disable-next-line @typescript-eslint/no-require-imports
void launch().finally(() => setTimeout(() => require('./first-screens.web')));
