import { floorPlanRoutes } from '@modem/core';
import type { Feature } from '../../platform';
import { changeRoom, drawRoom, movePin, readPlan, saveReading } from './plan';

export const floorPlanFeature: Feature = (api, services) => {
  const { db, clock } = services;

  api.handle(floorPlanRoutes.plan, ({ line }) => readPlan(db, line.id));
  api.handle(floorPlanRoutes.drawRoom, ({ line, body }) => drawRoom(db, line.id, body));
  api.handle(floorPlanRoutes.changeRoom, ({ line, params, body }) =>
    changeRoom(db, line.id, params.roomId, body),
  );
  api.handle(floorPlanRoutes.movePin, ({ line, body }) => movePin(db, line.id, body));
  api.handle(floorPlanRoutes.saveReading, ({ line, params, body }) =>
    saveReading(db, line.id, params.roomId, body, clock.now()),
  );
};
