import {
  spanOf,
  spansOverlap,
  type Booking,
  type Span,
} from '@tsuyanote/shared';
import { addDays } from 'date-fns';

const DAY_MINUTES = 24 * 60;

export const DEFAULT_HOURS: Hours = { first: 8, last: 22 };

export type Hours = { first: number; last: number };
export type Appointment = {
  booking: Booking;
  clientName: string;
  pendingSync: boolean;
};

/** `from` and `to` are wall-clock minutes, so positions are correct on daylight-saving days. */
export type Block = Appointment & {
  from: number;
  to: number;
  lane: number;
  laneCount: number;
};

export function toWallClockMinute(time: number): number {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

export function getDaysSpan(days: readonly Date[]): Span {
  return {
    start: days[0].getTime(),
    end: addDays(days[days.length - 1], 1).getTime(),
  };
}

function toBlock(
  appointment: Appointment,
  day: Span,
  minDurationMin: number,
): Block {
  const { start, end } = spanOf(appointment.booking);
  const from = Math.min(
    start <= day.start ? 0 : toWallClockMinute(start),
    DAY_MINUTES - minDurationMin,
  );
  const to = Math.max(
    end >= day.end ? DAY_MINUTES : toWallClockMinute(end),
    from + minDurationMin,
  );
  return { ...appointment, from, to, lane: 0, laneCount: 1 };
}

/** Groups transitively overlapping `blocks`, which must be sorted by start. */
function groupOverlapping(blocks: readonly Block[]): Block[][] {
  const clusters: Block[][] = [];
  let end = -1;
  for (const block of blocks) {
    if (block.from >= end) clusters.push([]);
    clusters[clusters.length - 1].push(block);
    end = Math.max(end, block.to);
  }
  return clusters;
}

function assignLanes(cluster: readonly Block[]): Block[] {
  const laneEnds: number[] = [];
  const positioned = cluster.map((block) => {
    const freeLane = laneEnds.findIndex((end) => end <= block.from);
    const lane = freeLane === -1 ? laneEnds.length : freeLane;
    laneEnds[lane] = block.to;
    return { ...block, lane };
  });

  // Cancelled blocks leave one lane free, so that their slots can be tapped.
  const cancelled = cluster.filter(
    ({ booking }) => booking.status === 'cancelled',
  );
  const concurrentCancelledCounts = cancelled.map(
    ({ from }) =>
      cancelled.filter((other) => other.from <= from && from < other.to).length,
  );
  const laneCount = Math.max(
    laneEnds.length,
    ...concurrentCancelledCounts.map((count) => count + 1),
  );
  return positioned.map((block) => ({ ...block, laneCount }));
}

export function layOutDay(
  day: Date,
  appointments: readonly Appointment[],
  minDurationMin: number,
): Block[] {
  const span = getDaysSpan([day]);
  const blocks = appointments
    .filter(({ booking }) => spansOverlap(span, spanOf(booking)))
    .map((appointment) => toBlock(appointment, span, minDurationMin))
    .sort((a, b) => a.from - b.from || b.to - a.to);
  return groupOverlapping(blocks).flatMap(assignLanes);
}

export function getVisibleHours(blocks: readonly Block[]): Hours {
  return {
    first: Math.min(
      DEFAULT_HOURS.first,
      ...blocks.map(({ from }) => Math.floor(from / 60)),
    ),
    last: Math.max(
      DEFAULT_HOURS.last,
      ...blocks.map(({ to }) => Math.ceil(to / 60)),
    ),
  };
}
