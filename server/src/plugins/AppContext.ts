import type { Config } from '../config.ts';
import type { Services } from '../services/Services.ts';

export interface AppContext {
  config: Config;
  services: Services;
}
