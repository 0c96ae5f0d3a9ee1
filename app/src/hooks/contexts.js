import { createContext } from 'react';

export const ServicesContext = createContext(null);
export const SessionStoreContext = createContext(null);
export const OverlayStoreContext = createContext(null);
export const CompanyContext = createContext(null);
