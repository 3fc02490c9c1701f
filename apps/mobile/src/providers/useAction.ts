import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

export type Action<Input> = {
  run: (input: Input) => void;
  busy: boolean;
  error: unknown;
};

/** Runs `task` at most once at a time. With `once`, it also ignores calls after a success. */
export function useAction<Input = void>(
  task: (input: Input) => Promise<unknown>,
  { once = false } = {},
): Action<Input> {
  // `isPending` updates one render too late to block a double tap.
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: task,
    onSettled: (_result, failure) => {
      isRunning.current = once && !failure;
    },
  });

  const run = (input: Input): void => {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  };
  return { run, busy: isPending, error };
}
