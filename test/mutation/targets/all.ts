import { ALERT_TARGETS } from './alerts.ts';
import { APP_DATA_TARGETS } from './app-data.ts';
import { ENVIRONMENT_TARGETS } from './environment.ts';
import { HISTORY_TARGETS } from './history.ts';
import { LEVEL2_TARGETS } from './level2.ts';
import { LEVEL3_TARGETS } from './level3.ts';
import { MAP_TARGETS } from './map.ts';
import { USER_INPUT_TARGETS } from './user-input.ts';

export const TARGETS = [
  ...ALERT_TARGETS,
  ...APP_DATA_TARGETS,
  ...ENVIRONMENT_TARGETS,
  ...HISTORY_TARGETS,
  ...LEVEL2_TARGETS,
  ...LEVEL3_TARGETS,
  ...MAP_TARGETS,
  ...USER_INPUT_TARGETS,
];
