import type { BodyPlan } from '../../core/types';

export const overrideHead = (bodyPlan: BodyPlan, overrides: Partial<BodyPlan['head']>): BodyPlan => ({
  ...bodyPlan,
  head: { ...bodyPlan.head, ...overrides },
});
