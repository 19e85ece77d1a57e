import { readFile, writeFile } from 'node:fs/promises';
import generateTypes, { astToString } from 'openapi-typescript';

interface JsonSchema {
  minLength?: number;
  maxLength?: number;
  maxItems?: number;
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const documentUrl = new URL('../openapi.json', import.meta.url);
const outputDirectory = new URL('../../src/services/', import.meta.url);

/** Returns the length limits of each property of `schema` that has one. */
function collectLimits(schema: JsonSchema): Record<string, JsonSchema> {
  const entries = Object.entries(schema.properties ?? {}).flatMap(([name, property]) => {
    const limited = [property, ...(property.anyOf ?? [])].find(
      variant => variant.maxLength ?? variant.maxItems,
    );
    if (!limited) {
      return [];
    }
    const { minLength, maxLength, maxItems } = limited;
    return [[name, { minLength, maxLength, maxItems }] as const];
  });
  return Object.fromEntries(entries);
}

const schemas: Record<string, JsonSchema> = JSON.parse(await readFile(documentUrl, 'utf8'))
  .components.schemas;
const requestLimits = Object.fromEntries(
  Object.entries(schemas)
    .filter(([name]) => name.endsWith('Request'))
    .map(([name, schema]) => [name, collectLimits(schema)]),
);
const types = astToString(await generateTypes(documentUrl, { defaultNonNullable: false }));

await writeFile(new URL('api.generated.ts', outputDirectory), HEADER + types);
await writeFile(
  new URL('limits.generated.ts', outputDirectory),
  `${HEADER}export const limits = ${JSON.stringify(requestLimits, null, 2)} as const;\n`,
);
