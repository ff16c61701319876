import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

// Leaves a screen that has just opened to finish drawing.
const SETTLE_MS = 300;

/** Runs a task once the app has nothing else to do. Returns a function that calls it off. */
export function whenIdle(task: () => void): () => void {
  let idleCall: number | undefined;
  const timer = setTimeout(() => {
    // Safari has no idle callbacks.
    if (typeof requestIdleCallback === 'function') idleCall = requestIdleCallback(task);
    else task();
  }, SETTLE_MS);
  return () => {
    clearTimeout(timer);
    if (idleCall !== undefined) cancelIdleCallback(idleCall);
  };
}

/** Runs a task in the first quiet moment each time this screen is in front, and again if the task changes. */
export function useIdleInFront(task: () => void): void {
  useFocusEffect(useCallback(() => whenIdle(task), [task]));
}
