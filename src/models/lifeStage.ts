import {z} from 'zod';
import {localDateSchema, type LocalDate} from './time';

export type LifeStageId =
  'cycling' | 'pregnancy' | 'lactation' | 'perimenopause' | 'menopause';

export const CONTRACEPTIVE_METHODS = [
  'oral',
  'intrauterineDevice',
  'implant',
  'injection',
  'ring',
  'patch',
  'unspecified',
] as const;
export type ContraceptiveMethod = (typeof CONTRACEPTIVE_METHODS)[number];

const intervalSchema = z.object({
  id: z.string().min(1).max(64),
  start: localDateSchema,
  /** Exclusive: the first date on which the interval no longer applies. */
  end: localDateSchema.optional(),
  /** The end that the store reported when this record was made from its sample. */
  storeEnd: localDateSchema.optional(),
  /** Suppresses an interval that another app wrote, which Daykeel cannot delete. */
  isHidden: z.boolean().optional(),
});

export const stageIntervalSchema = z.discriminatedUnion('kind', [
  intervalSchema.extend({
    kind: z.literal('pregnancy'),
    /** A clinician's date. Without it, `start` is the first day of the last period. */
    dueDate: localDateSchema.optional(),
    isTwins: z.boolean().optional(),
    /** Overrides the store's last weight before the pregnancy. */
    startWeightKg: z.number().positive().optional(),
  }),
  intervalSchema.extend({kind: z.literal('lactation')}),
  intervalSchema.extend({
    kind: z.literal(['perimenopause', 'menopause']),
    hasHormoneTherapy: z.boolean().optional(),
  }),
  intervalSchema.extend({
    kind: z.literal('contraception'),
    method: z.enum(CONTRACEPTIVE_METHODS),
    /** The user's answer, for a method that exists with and without hormones. */
    isHormonal: z.boolean().optional(),
  }),
]);

/** A pregnancy, lactation, menopause stage or contraceptive, with its dates. */
export type StageInterval = z.infer<typeof stageIntervalSchema>;
export type IntervalKind = StageInterval['kind'];
export type IntervalOf<Kind extends IntervalKind> = StageInterval & {
  kind: Kind;
};
export type PregnancyInterval = IntervalOf<'pregnancy'>;
export type ContraceptionInterval = IntervalOf<'contraception'>;
export type MenopauseInterval = IntervalOf<'perimenopause' | 'menopause'>;

export interface PregnancyProgress {
  interval: PregnancyInterval;
  dueDate: LocalDate;
  /** Completed weeks of gestation: 20 in "20+3". */
  week: number;
  /** Days after the completed weeks, 0 to 6. */
  day: number;
  trimester: 1 | 2 | 3;
  /** Negative after the due date. */
  daysUntilDue: number;
}

/** What applies on one date. */
export interface LifeStage {
  /** Where intervals overlap, pregnancy ranks first, then lactation, then menopause. */
  stage: LifeStageId;
  pregnancy?: PregnancyProgress;
  lactation?: IntervalOf<'lactation'>;
  menopause?: MenopauseInterval;
  contraception?: ContraceptionInterval;
  /** Within 12 weeks after the end of a pregnancy, whatever its outcome. */
  isAfterPregnancy: boolean;
}
