import { type Day, dayInGalicia } from '@xeira/domain';

import { useServices } from '../services/services';

export function useToday(): Day {
  return dayInGalicia(useServices().system.now());
}
