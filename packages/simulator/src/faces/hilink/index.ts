import type { Home } from '../../home/home';
import type { Face } from '../../lan/face';
import { createWebFace } from '../web';

export const createHilinkFace = (home: Home): Face => createWebFace(home);
