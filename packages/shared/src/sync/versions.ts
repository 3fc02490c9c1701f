import { z } from 'zod';

import { instantSchema, latestOf, rowIdentityShape } from '../fields.ts';

export type Versioned<Key extends string> = {
  updatedAt: string;
  changedAt: Record<Key, string>;
};

export function keysOf<Key extends string>(
  groups: Record<Key, unknown>,
): Key[] {
  return Object.keys(groups) as Key[];
}

type VersionShape<Key extends string> = typeof rowIdentityShape & {
  createdAt: typeof instantSchema;
  updatedAt: typeof instantSchema;
  changedAt: z.ZodOptional<z.ZodType<Partial<Record<Key, string>>>>;
};

export function versionShape<Key extends string>(
  groups: Record<Key, unknown>,
): VersionShape<Key> {
  return {
    ...rowIdentityShape,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    changedAt: z
      .partialRecord(z.literal(keysOf(groups)), instantSchema, 'bad_time')
      .optional(),
  };
}

/** A key left out takes `updatedAt`, which in turn becomes the newest key. */
export function fillChangedAt<Key extends string>(
  groups: Record<Key, unknown>,
  given: { updatedAt: string; changedAt?: Partial<Record<Key, string>> },
): Versioned<Key> {
  const changedAt = {} as Record<Key, string>;
  for (const key of keysOf(groups)) {
    changedAt[key] = given.changedAt?.[key] ?? given.updatedAt;
  }
  return { changedAt, updatedAt: latestOf(Object.values(changedAt)) };
}
