export function createTrailRepository(tables) {
  return {
    publishTrail: async (trail) => tables.insertRow('trails', trail),
    findCurrentVersion: async () => tables.listRows('trails').at(-1)?.version ?? null,
    findByVersion: async (version) => tables.findRow('trails', { version }),
  };
}
