import {
  bookingBodySchema,
  clientBodySchema,
  MINUTE_MS,
  NO_BIRTHDAY,
  toInstant,
  type Booking,
  type BookingStatus,
  type Client,
  type Searchable,
} from '../src/index.ts';
import { generateSampleName, type NameGenerator } from './sampleNames.ts';
import { SCRIPT_CONVERTERS } from './scripts.ts';
import { SeededRandom } from './SeededRandom.ts';

const MENUS = [
  { menu: 'ワンカラー', durationMin: 90, priceYen: 6600 },
  { menu: 'フレンチ', durationMin: 90, priceYen: 7700 },
  { menu: 'マグネット＋アート2本', durationMin: 120, priceYen: 8800 },
  { menu: 'ニュアンスアート', durationMin: 120, priceYen: 9900 },
  { menu: 'フット ワンカラー', durationMin: 75, priceYen: 7150 },
  { menu: 'オフのみ', durationMin: 45, priceYen: 3300 },
];
const MEMOS = [
  '',
  '',
  'HEMAアレルギー。右手の薬指が割れやすい。',
  '職場の規定で短め・ベージュ系。',
  '硬化熱に弱いのでローヒートで。',
  'オーバル。ラメは控えめが好み。',
];
const START_MINUTES = [9 * 60 + 30, 12 * 60 + 30, 15 * 60 + 30, 18 * 60 + 30];
const DAYS_BOOKED_AHEAD = 14;

export type SampleSalon = { clients: Client[]; bookings: Booking[] };
export type SalonSize = { clientCount: number; bookingCount: number };

export function generatePeople(
  count: number,
  random: SeededRandom,
  generateName: NameGenerator = generateSampleName,
): Searchable[] {
  return Array.from({ length: count }, () => {
    const [[surname, surnameKana], [givenName, givenNameKana]] =
      generateName(random);
    return {
      id: random.nextUuid(),
      name: `${surname} ${givenName}`,
      kana: random.pickItem(SCRIPT_CONVERTERS)(
        `${surnameKana} ${givenNameKana}`,
      ),
      // The prefix 090-0 is not assigned to subscribers.
      phone: `090-0${random.nextDigits(3)}-${random.nextDigits(4)}`,
    };
  });
}

function getPastStatus(index: number): BookingStatus {
  if (index % 9 === 0) return 'cancelled';
  return index % 31 === 0 ? 'no_show' : 'completed';
}

/** Generates up to four bookings a day, newest first, starting `DAYS_BOOKED_AHEAD` after `now`. */
export function generateSalon(
  ownerId: string,
  size: SalonSize,
  seed: number,
  now: number = Date.now(),
): SampleSalon {
  const random = new SeededRandom(seed);
  const timestamps = { createdAt: toInstant(now), updatedAt: toInstant(now) };

  const clients = generatePeople(size.clientCount, random).map(
    (person): Client => {
      const birthday = {
        birthYear: random.pickItem([null, 1965 + random.nextInt(40)]),
        birthMonth: 1 + random.nextInt(12),
        birthDay: 1 + random.nextInt(28),
      };
      const fields = {
        ...person,
        ...random.pickItem([birthday, birthday, NO_BIRTHDAY]),
        memo: random.pickItem(MEMOS),
      };
      return {
        ...clientBodySchema.parse({ ...fields, ...timestamps }),
        id: person.id,
        ownerId,
      };
    },
  );

  let slotIndex = 0;
  const bookings = Array.from(
    { length: size.bookingCount },
    (_, index): Booking => {
      slotIndex += random.pickItem([1, 1, 1, 2]);
      const start = new Date(now);
      start.setDate(
        start.getDate() +
          DAYS_BOOKED_AHEAD -
          Math.floor(slotIndex / START_MINUTES.length),
      );
      start.setHours(
        0,
        START_MINUTES[slotIndex % START_MINUTES.length] +
          30 * random.nextInt(3),
        0,
        0,
      );
      const menu = random.pickItem(MENUS);
      const status =
        start.getTime() + menu.durationMin * MINUTE_MS > now
          ? 'booked'
          : getPastStatus(index + 10);
      const fields = {
        ...menu,
        clientId: random.pickItem(clients).id,
        startAt: start.toISOString(),
        note: '',
        status,
      };
      return {
        ...bookingBodySchema.parse({
          ...fields,
          ...timestamps,
          statusChangedAt: timestamps.createdAt,
        }),
        id: random.nextUuid(),
        ownerId,
      };
    },
  );

  return { clients, bookings };
}

export function generateDemoSalon(ownerId: string, now?: number): SampleSalon {
  return generateSalon(ownerId, { clientCount: 60, bookingCount: 240 }, 7, now);
}
