/** For what a finger moves. Neither overshoots. */
export const SPRINGS = {
  small: { duration: 280, dampingRatio: 1 },
  large: { duration: 400, dampingRatio: 1 },
} as const;

/** For what only appears or goes. */
export const FADE_MS = { short: 160, long: 220 } as const;

/** A control under a finger shrinks or, when motion is reduced, dims. */
export const PRESSED = { scale: 0.97, opacity: 0.7 } as const;
