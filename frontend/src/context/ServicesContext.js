import { createContext, useContext } from 'react';

/**
 * @typedef {object} Services What an entry point hands to the app. See `services/` for each interface.
 * @property {string} apiUrl
 * @property {CrashReporter} crashReporter
 * @property {React.ComponentType<DateTimePickerProps>} DateTimePicker
 * @property {Files} files
 * @property {import('axios').AxiosAdapter} [httpAdapter] replaces the network transport
 * @property {MapService} map
 * @property {PushGateway} [pushGateway]
 * @property {Realtime} realtime
 * @property {TokenStore} tokenStore
 * @property {React.ComponentType} [WelcomePanel] rendered at the end of the Welcome screen
 */

const ServicesContext = createContext(null);

export const ServicesProvider = ({ services, children }) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
