import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { routeContext } from './routeContext';
import type { AppServices } from './services/appServices';
import { ServicesContext } from './services/ServicesContext';

export function Root({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
