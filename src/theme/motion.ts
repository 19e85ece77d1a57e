/** Reanimated skips this spring when the system's Reduce Motion setting is on. */
export const SHORT_SPRING = { duration: 260, dampingRatio: 0.85 };

export const FADE_DURATION_MS = 180;
