// Writes the facts that are known on one line, as in `ABC123 · VIC · Sedan`.
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
