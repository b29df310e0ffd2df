import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { createHttpPlaceNamer } from '../src/core/places/httpPlaceNamer';
import type { PlaceNamer } from '../src/core/places/placeNamer';
import { Root } from '../src/root';
import { createPreviewServices } from './browser/createPreviewServices';
import { keepCoveredLayout } from './browser/keepCoveredLayout';
import { createPreviewControls } from './browser/previewControls';
import { loadPreviewState } from './browser/previewState';
import { PreviewFrame } from './panel/PreviewFrame';

/** A narrower window shows the app alone. */
const MIN_FRAMED_WIDTH = 760;

/** Uses the real client while the backend is running and the simulated phone is online. */
function createPreviewPlaceNamer(fakePlaceNamer: PlaceNamer): PlaceNamer {
  const backendUrl = process.env.EXPO_PUBLIC_PREVIEW_BACKEND_URL;
  if (!backendUrl) return fakePlaceNamer;
  const httpPlaceNamer = createHttpPlaceNamer({ backendUrl });
  return {
    name: (coordinate) =>
      (loadPreviewState().isOnline ? httpPlaceNamer : fakePlaceNamer).name(coordinate),
  };
}

async function startApp(): Promise<void> {
  keepCoveredLayout();
  const fakeServices = await createPreviewServices();
  const services = {
    ...fakeServices,
    placeNamer: createPreviewPlaceNamer(fakeServices.placeNamer),
  };

  registerRootComponent(function App(): ReactNode {
    return <Root services={services} />;
  });
  window.preview = createPreviewControls(fakeServices);
}

if (window.self === window.top && window.innerWidth >= MIN_FRAMED_WIDTH) {
  registerRootComponent(PreviewFrame);
} else {
  void startApp();
}
