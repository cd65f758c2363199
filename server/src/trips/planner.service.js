import { Dependencies, Injectable } from '@nestjs/common';
import { isInUkBounds } from '@zoneahead/core/geometry/uk';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { quoteTrip } from '@zoneahead/core/trips/quoteTrip';
import { bestWayRound } from '@zoneahead/core/trips/ranking';
import { CLIENTS, LOG } from '../platform/injected.js';
import { detours } from '../routing/detours.js';
import { readRoute } from '../routing/readRoute.js';
import { RoutingFault } from '../routing/valhallaClient.js';
import { ZonesService } from '../zones/zones.service.js';
import {
  noRoute,
  noZones,
  outsideUk,
  plannerDown,
  unreachable,
} from './planRefusals.js';

// The phone gives up after 15 seconds.
const TIME_LIMIT_MS = 12 * SECOND_MS;

@Injectable()
@Dependencies(ZonesService, CLIENTS, LOG)
export class PlannerService {
  constructor(zones, { valhalla }, log) {
    Object.assign(this, { zones, valhalla, log });
  }

  /**
   * Gives the priced `direct` route, and an `avoiding` one or null.
   * `isAvoidanceChecked` is false if the engine failed while looking for it.
   */
  async plan(journey) {
    for (const end of ['origin', 'destination']) {
      if (!isInUkBounds(journey[end])) throw outsideUk(end);
    }
    const { vehicle, ...trip } = journey;
    const table = await this.zones.current();
    if (!table.zones.length) throw noZones();
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const findRoutes = async excluding =>
      (await this.valhalla.trips({ ...journey, excluding }, signal)).map(
        found => quoteTrip({ ...trip, ...readRoute(found) }, table, vehicle),
      );

    const [direct, ...candidates] = await findRoutes().catch(async fault => {
      throw await this.explain(fault, journey, signal);
    });
    let isAvoidanceChecked = true;
    try {
      const routeAround = async rings => (await findRoutes(rings))[0];
      for await (const route of detours(direct, table, routeAround)) {
        candidates.push(route);
      }
    } catch (err) {
      this.log.error({ err }, 'the search for a way round failed');
      isAvoidanceChecked = false;
    }
    return {
      direct,
      avoiding: bestWayRound(direct, candidates),
      isAvoidanceChecked,
    };
  }

  async explain(fault, journey, signal) {
    if (!(fault instanceof RoutingFault)) return fault;
    if (fault.reason === 'down') return plannerDown(fault);
    if (fault.reason === 'no-route') return noRoute();
    // Valhalla does not say which end has no road, so the start is tried alone.
    const end = await this.valhalla
      .trips({ ...journey, destination: journey.origin }, signal)
      .then(
        () => 'destination',
        ({ reason }) => (reason === 'off-road' ? 'origin' : 'destination'),
      );
    return unreachable(end, journey[end]);
  }
}
