import { getCell } from '@chalklane/backend/apps/places/geometry';
import { queryRows } from '@chalklane/backend/platform/database';
import { pointQuerySchema } from '@chalklane/common/schemas/places';
import { z } from 'zod';

const REACH_IN_STEPS = 12;

const querySchema = pointQuerySchema.extend({ step: z.coerce.number().min(0.001).max(2) });

/** Lists the most prominent place in each square of `step` degrees around a point. */
const listLocalities = (db, { lat, lng, step }) => {
  const reach = step * REACH_IN_STEPS;
  return queryRows(
    db,
    `select distinct on (grid_row, grid_column) place_id as id, name, lat, lng, prominence
     from place_names,
       floor(lat / :step::float8) as grid_row, floor(lng / :step::float8) as grid_column
     where cell between :firstCell and :lastCell
       and abs(lat - :lat::float8) < :reach and abs(lng - :lng::float8) < :reach
     order by grid_row, grid_column, prominence desc, length(name), place_id`,
    {
      lat,
      lng,
      step,
      reach,
      firstCell: getCell({ lat: lat - reach, lng: -180 }),
      lastCell: getCell({ lat: lat + reach, lng: 179.99 }),
    },
  );
};

/** Serves the names that the browser's map draws in place of tiles. */
export const registerLocalityRoute = (server, { db }) =>
  server.get('/dev/localities', { schema: { hide: true, querystring: querySchema } }, ({ query }) =>
    listLocalities(db, query),
  );
