export const ROW_ID = 'a0000000-0000-4000-8000-00000000000a';

export function createMutationInput(entity, operation, fields, overrides = {}) {
  return {
    id: 'b0000000-0000-4000-8000-00000000000b',
    entity,
    entityId: ROW_ID,
    operation,
    fields,
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}
