export function createOneTimeCodeRepository(tables) {
  return {
    upsertCode: async (record) =>
      tables.upsertRow('oneTimeCodes', { subjectHash: record.subjectHash }, record),
    lockBySubjectHash: async (subjectHash) => tables.findRow('oneTimeCodes', { subjectHash }),
    deleteBySubjectHash: async (subjectHash) => tables.deleteRows('oneTimeCodes', { subjectHash }),
    deleteExpired: async (now) =>
      tables.deleteRows('oneTimeCodes', (code) => code.expiresAt <= now),
  };
}
