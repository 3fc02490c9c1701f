import { DEFAULT_HOURS, type Block } from './dayLayout';

const LEAD_MINUTES = 45;

/** Returns the current time during working hours, and otherwise the start of the first booking. */
export function getInitialScrollMinute(
  blocks: readonly Block[],
  nowMinute: number | null,
): number {
  const isWorking =
    nowMinute !== null &&
    nowMinute >= DEFAULT_HOURS.first * 60 &&
    nowMinute < DEFAULT_HOURS.last * 60;
  if (isWorking) {
    const unfinished = blocks.filter(({ to }) => to > nowMinute);
    const latest = unfinished.length > 0 ? unfinished : blocks.slice(-1);
    return (
      Math.min(nowMinute, ...latest.map(({ from }) => from)) - LEAD_MINUTES
    );
  }

  // Blocks continued from the previous day (`from` is 0) are used only if there are no others.
  const starts = blocks.map(({ from }) => from).filter((from) => from > 0);
  return starts.length > 0 ? Math.min(...starts) - LEAD_MINUTES : 0;
}
