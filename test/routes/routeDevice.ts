import { randomUUID } from 'node:crypto';
import { getAdapter } from 'axios';
import { createRouteService } from '@/features/routes';
import { createRouteCopy } from '@/features/routes/services/routeConstructors';
import { createSyncQueue } from '@/features/sync';
import { createCoreServices } from '@/shared/services/coreServices';
import { createStandInAdapters } from '../../dev/standIns/createStandInAdapters';
import { restartProcess } from '../../dev/standIns/restartProcess';

/** One phone's route service and sync queue. */
export async function startRouteDevice(adapters, session) {
  const coreServices = createCoreServices(adapters);
  coreServices.sessionStore.setState(session);
  const syncQueue = createSyncQueue(coreServices);
  const routeService = createRouteService({ ...coreServices, syncQueue });
  await syncQueue.restoreState();
  await routeService.restoreState();
  syncQueue.startProcessing();

  return {
    ...coreServices,
    ...routeService,
    syncQueue,
    listOwnNames: () =>
      routeService.store
        .getState()
        .ownRoutes.map(({ name }) => name)
        .sort(),
    restartDevice: () => startRouteDevice(restartProcess(adapters), session),

    async saveCopy(name, source = routeService.store.getState().curatedRoutes[0]) {
      const route = { ...createRouteCopy(source, randomUUID()), name, translations: {} };
      return (await routeService.saveRoute(route)).routeId;
    },

    renameRoute(routeId, name) {
      const route = routeService.findRoute(routeId);
      return routeService.saveRoute({ ...route, name }, route);
    },

    /** Goes online and attempts the queued items, then those that they have added. */
    async reconnectDevice() {
      adapters.networkMonitor.setOnline(true);
      for (let round = 0; round < 2; round += 1) {
        await Promise.all(
          syncQueue.store.getState().items.map(({ recordId }) => syncQueue.awaitAttempt(recordId)),
        );
      }
    },
  };
}

/** A phone that has loaded its routes from the dev server. */
export async function connectRouteDevice({ apiUrl }, session) {
  const device = await startRouteDevice(
    createStandInAdapters({ apiUrl, httpAdapter: getAdapter('http') }),
    session,
  );
  await device.refreshRoutes();
  return device;
}
