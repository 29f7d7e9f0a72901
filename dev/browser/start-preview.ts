import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import type { Services } from '@/services/services';

import { parsePreviewParameters } from '../preview-parameters';
import { createBrowserServices } from './browser-services';
import { applyTextScale } from './text-scale';

/** Prepares the page as its query parameters ask, and returns the services for the app. */
export async function startPreview(): Promise<Services> {
  const parameters = parsePreviewParameters(location.search);
  if (parameters.textScale) applyTextScale(parameters.textScale);

  const [services] = await Promise.all([
    createBrowserServices(parameters),
    LoadSkiaWeb({ locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') }),
  ]);
  // Playwright and the browser console switch the fakes through this global.
  Object.assign(globalThis, { previewServices: services });
  return services;
}
