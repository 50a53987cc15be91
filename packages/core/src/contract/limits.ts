export const LIMITS = {
  entriesPerAssessment: 5000,
  assessmentsPerOrganization: 200,
  membersPerOrganization: 500,
  titleCharacters: 80,
  labelCharacters: 120,
  noteCharacters: 1000,
  jsonBodyBytes: 100_000,
  fileBytes: 10 * 1024 * 1024,
  filePixels: 50_000_000,
  /** A stamp further ahead of the server's clock is refused with `clock_ahead`. */
  clockAheadMs: 60_000,
} as const;
