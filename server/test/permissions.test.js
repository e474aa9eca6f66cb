import { expect, test } from 'vitest';
import { server } from './support/fixture.js';
import { ACTORS, buildRouteTable, sendRequest } from './support/routeTable.js';

test('the route table lists exactly the mounted routes', async () => {
  const mountedRoutes = server.app.router.stack
    .filter(layer => layer.route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`),
    );
  const listedRoutes = (await buildRouteTable('guest')).map(entry => entry.route);
  expect(listedRoutes.sort()).toEqual(mountedRoutes.sort());
});

test('no route is hidden from the route table in a nested router', () => {
  expect(server.app.router.stack.filter(layer => layer.handle.stack)).toEqual([]);
});

test.each(ACTORS)('a %s can use exactly the routes of that role', async actor => {
  const refusalStatus = actor === 'guest' ? 401 : 403;
  for (const entry of await buildRouteTable(actor)) {
    const isPermitted = ACTORS.indexOf(actor) >= ACTORS.indexOf(entry.minimumActor);
    const { status } = await sendRequest(entry);
    expect.soft(status, entry.route).toBeOneOf(isPermitted ? [200, 201, 204] : [refusalStatus]);
  }
});
