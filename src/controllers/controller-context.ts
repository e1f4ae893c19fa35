import type { Services } from '@/services/services';
import type { Stores } from '@/stores/create-stores';

export type ControllerContext = { services: Services; stores: Stores };
