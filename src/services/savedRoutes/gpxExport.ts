import type { AxiosResponse } from 'axios';

import type { Coordinate } from '../../geometry/coordinates';
import type { SharedFile } from '../../platform/adapters';
import { hasErrorCode } from '../api/apiError';
import { sendRawRequest } from '../api/client';

const GPX_MIME_TYPE = 'application/gpx+xml';
/** The server derives a safe file name from the route's name, and encodes it as in RFC 8187. */
const FILE_NAME_PATTERN = /filename\*=UTF-8''([^;]+)/;

export interface ExportedRoute {
  /** Undefined for a route that is not saved. */
  savedRouteId: string | undefined;
  name: string;
  coordinates: Coordinate[];
}

async function requestGpx(route: ExportedRoute): Promise<AxiosResponse<string>> {
  const { savedRouteId, name, coordinates } = route;
  if (savedRouteId !== undefined) {
    try {
      return await sendRawRequest({ url: `/routes/${savedRouteId}/gpx` });
    } catch (error) {
      // Another device has deleted the route, but the one on screen can still be exported.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }
  return sendRawRequest({ method: 'post', url: '/gpx', data: { name, coordinates } });
}

export async function fetchGpxFile(route: ExportedRoute): Promise<SharedFile> {
  const { data, headers } = await requestGpx(route);
  const encodedFileName = FILE_NAME_PATTERN.exec(String(headers['content-disposition']))?.[1];
  if (encodedFileName === undefined) {
    throw new Error('The Content-Disposition header of the GPX response has no filename*');
  }
  return { fileName: decodeURIComponent(encodedFileName), contents: data, mimeType: GPX_MIME_TYPE };
}
