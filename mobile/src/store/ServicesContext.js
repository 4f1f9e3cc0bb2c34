import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** The device's parts, as the entry point handed them to the app. */
export const useServices = () => use(ServicesContext);
