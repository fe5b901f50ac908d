import * as core from '@modem/core';

/** Every route of the contract, as `[title, route]` rows for `test.each`. */
export const routeRows = (wanted = () => true) =>
  Object.values(core.contract)
    .flatMap(Object.values)
    .filter((route) => wanted({ access: 'customer', ...route }))
    .map((route) => [`${route.method} ${route.path}`, route]);

export const isCustomers = ({ access }) => access === 'customer' || access === 'residential';

export const paramNames = ({ path }) => [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);

/** The route's parameters: `known` where it has them, and `filler` for the rest. */
export const paramsFor = (route, known = {}, filler = 'x') =>
  Object.fromEntries(paramNames(route).map((name) => [name, known[name] ?? filler]));

export const topics = Object.values(core).filter((value) => value?.name && value.payload?.parse);
