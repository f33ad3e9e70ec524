import { planRoster } from '../../includes/roster/PlanRoster.js';
import { readRoster } from '../../includes/roster/ReadRoster.js';
import { DEFAULT_SETTINGS } from '../../includes/roster/SettingRules.js';
import { execFile } from 'node:child_process';
import { calendar, NOW } from './calendars.js';

export const planText = (text, settings) =>
  planRoster(readRoster(text, NOW).entries, { ...DEFAULT_SETTINGS, ...settings });

export const dutiesOf = (...parts) => planText(calendar(...parts)).duties;

/** Runs the plan command on a machine set to `zone`. */
export const runPlan = (args, zone = 'UTC') =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      ['scripts/plan.js', ...args],
      { env: { ...process.env, TZ: zone } },
      (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr })
    );
  });
