import type { Services } from '../services/services';
import { exporter } from './exporter';
import { GoogleMapView } from './GoogleMapView';
import { SystemDateInput } from './SystemDateInput';
import { tileFiles } from './tileFiles';

/** The services that only a phone has. */
export const nativeServices = {
  MapView: GoogleMapView,
  DateInput: SystemDateInput,
  tileFiles,
  exporter,
} satisfies Partial<Services>;
