import {RowFault} from '../imported';

const BLEEDING = {Unspecified: 1, Light: 2, Medium: 3, Heavy: 4, None: 5};

/** An export names a category's value as `HKCategoryValue`, its group and its case. */
const GROUPS: Record<string, Record<string, number>> = {
  '': {NotApplicable: 0},
  SleepAnalysis: {
    InBed: 0,
    Asleep: 1,
    AsleepUnspecified: 1,
    Awake: 2,
    AsleepCore: 3,
    AsleepDeep: 4,
    AsleepREM: 5,
  },
  AppleStandHour: {Stood: 0, Idle: 1},
  MenstrualFlow: BLEEDING,
  VaginalBleeding: BLEEDING,
  CervicalMucusQuality: {Dry: 1, Sticky: 2, Creamy: 3, Watery: 4, EggWhite: 5},
  OvulationTestResult: {
    Negative: 1,
    Positive: 2,
    LuteinizingHormoneSurge: 2,
    Indeterminate: 3,
    EstrogenSurge: 4,
  },
  PregnancyTestResult: {Negative: 1, Positive: 2, Indeterminate: 3},
  Contraceptive: {
    Unspecified: 1,
    Implant: 2,
    Injection: 3,
    IntrauterineDevice: 4,
    IntravaginalRing: 5,
    Oral: 6,
    Patch: 7,
  },
  Severity: {Unspecified: 0, NotPresent: 1, Mild: 2, Moderate: 3, Severe: 4},
  Presence: {Present: 0, NotPresent: 1},
  AppetiteChanges: {Unspecified: 0, NoChange: 1, Decreased: 2, Increased: 3},
};

const CODES = new Map(
  Object.entries(GROUPS).flatMap(([group, cases]) =>
    Object.entries(cases).flatMap(([name, code]): [string, number][] => [
      [`HKCategoryValue${group}${name}`, code],
      [String(code), code],
    ]),
  ),
);

/** HealthKit's raw value. */
export function readCategoryCode(text: string): number {
  const code = CODES.get(text);
  if (code === undefined) {
    throw new RowFault('an unknown category value');
  }
  return code;
}
