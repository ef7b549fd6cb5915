import { useState } from 'react';

/**
 * Returns `sendAll(bodies)`, which awaits `sendRequest(body)` for each in turn. After a failure, the
 * next call skips the bodies that were already accepted.
 */
export const useResumableWrites = (sendRequest) => {
  const [acceptedBodies] = useState(() => new Set());
  return async (bodies) => {
    for (const body of bodies) {
      const json = JSON.stringify(body);
      if (!acceptedBodies.has(json)) await sendRequest(body);
      acceptedBodies.add(json);
    }
    acceptedBodies.clear();
  };
};
