export const TEST_CHEFS = {
  alex: { email: 'alex@example.com', displayName: 'Alex Test', description: 'owns North Star' },
  bea: { email: 'bea@example.com', displayName: 'Bea Test', description: 'in North Star' },
  carlos: { email: 'carlos@example.com', displayName: 'Carlos Test', description: 'in North Star' },
  dara: { email: 'dara@example.com', displayName: 'Dara Test', description: 'in North Star' },
  elif: { email: 'elif@example.com', displayName: 'Elif Test', description: 'in North Star' },
  noa: { email: 'noa@example.com', displayName: 'Noa Test', description: 'has no fleet' },
};

/** The first member owns the fleet. */
export const MEMBER_KEYS = ['alex', 'bea', 'carlos', 'dara', 'elif'] as const;

export type MemberKey = (typeof MEMBER_KEYS)[number];
