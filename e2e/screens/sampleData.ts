import { renderNailImage } from '../../apps/api/dev/nail-image.ts';
import { generatePeople } from '../../packages/shared/dev/sampleSalon.ts';
import { SeededRandom } from '../../packages/shared/dev/SeededRandom.ts';
import { parseTokyoTime } from '../support/fixtures.ts';

const BOOKINGS = [
  ['04T10:00', 120, 'completed'],
  ['05T11:00', 90, 'no_show'],
  ['07T10:00', 90, 'completed'],
  ['07T12:00', 90, 'cancelled'],
  ['07T12:30', 75, 'booked'],
  ['07T14:00', 15, 'booked'],
  ['07T14:15', 30, 'booked'],
  ['08T13:00', 90, 'cancelled'],
  ['08T18:00', 120, 'booked'],
  ['09T09:00', 150, 'booked'],
  ['10T11:00', 120, 'booked'],
];

/** Adds a week of bookings, and a client named 佐藤 花 with a photo history. */
export async function seedSampleWeek(account) {
  const clients = await Promise.all(
    generatePeople(40, new SeededRandom(3)).map(account.addClient),
  );
  for (const [index, [time, durationMin, status]] of BOOKINGS.entries())
    await account.addBooking(clients[index], {
      startAt: parseTokyoTime(`2027-01-${time}`),
      durationMin,
      status,
    });
  for (const [index, [name, kana]] of [
    ['山崎 愛', 'ﾔﾏｻｷ ｱｲ'],
    ['山崎 愛', 'やまさき あい'],
    ['山﨑 奈々', 'ヤマザキ ナナ'],
  ].entries()) {
    await account.addBooking(
      await account.addClient({
        name,
        kana,
        phone: `090-0123-${4821 + 1357 * index}`,
      }),
      {
        startAt: parseTokyoTime(`2026-1${index}-20T10:00`),
        status: 'completed',
      },
    );
  }

  const client = await account.addClient({
    phone: '090-0123-5678',
    birthMonth: 1,
    birthDay: 22,
    memo: 'HEMAアレルギー。右手の薬指が割れやすい。',
  });
  for (const [index, date] of [
    '2027-01-07',
    '2026-12-10',
    '2026-11-12',
  ].entries()) {
    const isPast = index > 0;
    const booking = await account.addBooking(client, {
      startAt: parseTokyoTime(`${date}T15:00`),
      durationMin: 120,
      menu: isPast ? 'フレンチ' : 'マグネット＋アート2本',
      priceYen: 8800,
      status: isPast ? 'completed' : 'booked',
    });
    for (const kind of isPast ? ['reference', 'result'] : ['reference'])
      await account.addPhoto(
        booking,
        { kind },
        await renderNailImage(index, kind === 'result'),
      );
  }
}

export async function seedLongestText(account) {
  const client = await account.addClient({
    name: '寿限無'.repeat(20),
    kana: 'ジュゲム'.repeat(15),
    phone: '+81 90-0123-5678-999',
    birthYear: 1975,
    birthMonth: 1,
    birthDay: 22,
    memo: '爪が薄いので要注意。'.repeat(200),
  });
  const fields = {
    startAt: parseTokyoTime('2027-01-07T12:00'),
    menu: 'W'.repeat(100),
    note: '長いメモ。'.repeat(200),
    priceYen: 1_000_000,
    status: 'no_show',
  };
  await account.addBooking(client, fields);
}
