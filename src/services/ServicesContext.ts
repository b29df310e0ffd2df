import { createContext, use } from 'react';
import type { Db } from '../core/database/database';
import type { AppServices } from './appServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext ancestor.');
  return services;
}

export function useDb(): Db {
  return useServices().database.db;
}
