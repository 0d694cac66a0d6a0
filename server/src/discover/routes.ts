/** Discover and release alerts. */
import * as api from '@runback/core/api/discover';
import { id } from '@runback/core/api/shapes';
import { z } from 'zod';
import { releaseDueAlbums } from '../catalogue/announced';
import type { Feature } from '../feature';
import { clearAlert, RELEASE_ALERTS_JOB, sendAlerts, setAlert } from './alerts';
import { readComingSoon, readDiscover, readNewReleases } from './read';

const alertsPayload = z.object({ albumId: id });

export const discoverFeature: Feature = ({ db, services: { clock }, handle, job, whenDue }) => {
  handle(api.getDiscover, ({ viewer }) => readDiscover(db, viewer));
  handle(api.listNewReleases, ({ viewer, query }) => readNewReleases(db, viewer, query.cursor));
  handle(api.listComingSoon, ({ viewer, query }) => readComingSoon(db, viewer, query.cursor));
  handle(api.setReleaseAlert, ({ viewer, params }) => setAlert(db, viewer, params.id));
  handle(api.clearReleaseAlert, ({ viewer, params }) => clearAlert(db, viewer, params.id));

  job(RELEASE_ALERTS_JOB, (payload) => sendAlerts(db, alertsPayload.parse(payload).albumId, clock.now()));
  whenDue((now) => releaseDueAlbums(db, now));
};
