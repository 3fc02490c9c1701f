import { DEFAULT_HOURS, type Block } from './dayLayout';

const LEAD_MINUTES = 15;
const RECENT_MINUTES = 120;

/** Returns a time shortly before now during working hours, and otherwise before the first booking. */
export function getInitialScrollMinute(
  blocks: readonly Block[],
  nowMinute: number | null,
): number {
  const isWorking =
    nowMinute !== null &&
    nowMinute >= DEFAULT_HOURS.first * 60 &&
    nowMinute < DEFAULT_HOURS.last * 60;
  if (isWorking) {
    const current = blocks.filter(
      ({ from, to }) => to > nowMinute || from >= nowMinute - RECENT_MINUTES,
    );
    const visible = current.length > 0 ? current : blocks.slice(-1);
    return (
      Math.min(
        nowMinute - (nowMinute % 60),
        ...visible.map(({ from }) => from),
      ) - LEAD_MINUTES
    );
  }

  // Blocks continued from the previous day (`from` is 0) are used only if there are no others.
  const starts = blocks.map(({ from }) => from).filter((from) => from > 0);
  return starts.length > 0 ? Math.min(...starts) - LEAD_MINUTES : 0;
}
