import { dayInGalicia, type Day } from '@xeira/domain';

import { useServices } from '../services/services';

export function useToday(): Day {
  return dayInGalicia(useServices().system.now());
}
