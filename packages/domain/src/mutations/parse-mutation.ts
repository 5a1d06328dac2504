import type { z } from 'zod';
import { truncateDate, type DatePrecision } from '../dates/partial-date';
import { getDescriptor, type EntityDescriptor, type Fields } from '../entities';
import { sanitizeText } from '../text';
import { toTimestamp } from '../time';
import { mutationSchema, type Mutation } from './mutation';

const MAX_REPORTED_ISSUES = 3;
const MAX_ISSUE_MESSAGE_LENGTH = 200;
const MAX_EPOCH_MS = Date.UTC(9999, 0);

export type MutationParseResult = { ok: true; mutation: Mutation } | { ok: false; detail: string };

function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(
      ({ path, message }) =>
        `${path.join('.') || 'fields'}: ${sanitizeText(message.slice(0, MAX_ISSUE_MESSAGE_LENGTH))}`,
    )
    .join('; ');
}

export function listFieldGroups({ fieldGroups = [], dateFields }: EntityDescriptor) {
  return dateFields ? [...fieldGroups, dateFields] : fieldGroups;
}

export function getInitialValues(descriptor: EntityDescriptor, shape: object): Fields {
  return Object.fromEntries(
    Object.keys(shape).map((field) => [field, descriptor.defaults[field] ?? null]),
  );
}

/** Drops undefined and server-assigned fields, and infers an omitted date precision. */
function normalizeFields(descriptor: EntityDescriptor, input: Fields): Fields {
  const { rowSchema, createSchema, dateFields } = descriptor;
  const fields = Object.fromEntries(
    Object.entries(input).filter(
      ([field, value]) =>
        value !== undefined &&
        (Object.hasOwn(createSchema.shape, field) || !Object.hasOwn(rowSchema.shape, field)),
    ),
  );
  if (dateFields && dateFields[0] in fields) {
    fields[dateFields[1]] ??= fields[dateFields[0]] === null ? null : 'day';
  }
  return fields;
}

/** Validates a mutation and returns it in the canonical form that `applyMutation` expects. */
export function parseMutation(input: unknown): MutationParseResult {
  const envelope = mutationSchema.safeParse(input);
  if (!envelope.success) return { ok: false, detail: describeIssues(envelope.error) };
  const epochMs = Math.min(Math.max(Date.parse(envelope.data.updatedAt), 0), MAX_EPOCH_MS);
  const mutation = { ...envelope.data, updatedAt: toTimestamp(epochMs) };
  if (mutation.operation !== 'create' && mutation.operation !== 'update') {
    return { ok: true, mutation: { ...mutation, fields: {} } };
  }

  const descriptor = getDescriptor(mutation.entity);
  const { createSchema, updateSchema, dateFields } = descriptor;
  const inputFields = normalizeFields(descriptor, mutation.fields);
  const parsed =
    mutation.operation === 'create'
      ? createSchema.safeParse({
          ...getInitialValues(descriptor, createSchema.shape),
          ...inputFields,
        })
      : updateSchema.safeParse(inputFields);
  if (!parsed.success) return { ok: false, detail: describeIssues(parsed.error) };

  const fields: Fields = parsed.data;
  for (const group of listFieldGroups(descriptor)) {
    const states = new Set(
      group.map((field) => (field in fields ? fields[field] === null : undefined)),
    );
    if (states.size > 1)
      return { ok: false, detail: `${group.join(' and ')} must be set together` };
  }
  if (dateFields) {
    const [dateField, precisionField] = dateFields;
    const date = fields[dateField];
    if (typeof date === 'string') {
      fields[dateField] = truncateDate(date, fields[precisionField] as DatePrecision);
    }
  }
  return { ok: true, mutation: { ...mutation, fields } };
}
