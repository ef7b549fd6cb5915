/** Waits until, for each of `keyParts`, a query whose key holds it is stored on the device. */
export const waitForCachedKeys = (page, keyParts) =>
  page.waitForFunction(
    (parts) => parts.every((part) => Object.keys(localStorage).some((key) => key.includes(part))),
    keyParts,
  );
