import type { Home } from '../../home/home';
import type { Face } from '../../lan/face';
import { createWebFace } from '../web';

export const createTr064Face = (home: Home): Face => createWebFace(home);
