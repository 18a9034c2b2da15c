import fc from 'fast-check';
import * as z from 'zod/mini';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** One value in this many ignores its schema. */
const INVALID_VALUE_INTERVAL = 25;
/** Few, so that one message often names what another has created. */
const COMMON_STRINGS = ['a', 'b', 'phone'];
const UNUSUAL_STRINGS = ['', ' ', '__proto__', '../x', '\0', '\u001b[2J', '\ud83d', '<b>', '🙂'.repeat(70)];

export const unusualString = fc.oneof(fc.constantFrom(...UNUSUAL_STRINGS), fc.string({ unit: 'binary' }), fc.string());

function createNumberArbitrary({ type, minimum, maximum }: JsonSchema): fc.Arbitrary<number> {
  const min = minimum ?? -Number.MAX_VALUE;
  const max = maximum ?? Number.MAX_VALUE;
  const anyValue = fc.double({ min, max, noNaN: true }).map((value) => (type === 'integer' ? Math.ceil(value) : value));
  const smallValue = fc.integer({ min: Math.ceil(Math.max(min, -100)), max: Math.floor(Math.min(max, 100)) });
  return fc.oneof(smallValue, anyValue, fc.constantFrom(min, max));
}

function createValidArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  const typeAlternatives = Array.isArray(schema.type) ? schema.type.map((type) => ({ ...schema, type })) : undefined;
  const alternatives = schema.oneOf ?? schema.anyOf ?? typeAlternatives;
  if (alternatives !== undefined) return fc.oneof(...alternatives.map(createValidArbitrary));
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (schema.enum !== undefined) return fc.constantFrom(...schema.enum);
  if (schema.pattern !== undefined) return fc.stringMatching(new RegExp(schema.pattern));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        createFieldArbitrary(field),
      ]);
      return fc.record<Record<string, unknown>>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(createFieldArbitrary(schema.items), { maxLength: 3 });
    case 'string':
      return fc.oneof(fc.constantFrom(...COMMON_STRINGS), unusualString);
    case 'integer':
    case 'number':
      return createNumberArbitrary(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.jsonValue();
  }
}

function createFieldArbitrary(schema: unknown): fc.Arbitrary<unknown> {
  const validValue = { arbitrary: createValidArbitrary(schema as JsonSchema), weight: INVALID_VALUE_INTERVAL - 1 };
  return fc.oneof(validValue, { arbitrary: fc.jsonValue({ maxDepth: 1 }), weight: 1 });
}

/** Generates inputs for `schema`: mostly valid, often at a field's bounds, and now and then with a wrong field. */
export function createSchemaArbitrary(schema: z.ZodMiniType): fc.Arbitrary<unknown> {
  return createFieldArbitrary(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
}

/** Generates `text` with a few ranges deleted or replaced. */
export function createMutatedTextArbitrary(text: string): fc.Arbitrary<string> {
  const insertion = fc.oneof(fc.constantFrom('', '"', '\n', '-', '9', 'null', '[]'), unusualString);
  const edit = fc.tuple(fc.noBias(fc.nat(text.length)), fc.nat(8), insertion);
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (result, [index, deleteCount, inserted]) =>
          result.slice(0, index) + inserted + result.slice(index + deleteCount),
        text,
      ),
    );
}
