/**
 * How a name relates to its town: its own name, a translation or variant (`major_alternate` in a
 * large city), an island, marina or bay from `aliases.json`, or the country of a capital.
 */
export type NameKind = 'primary' | 'major_alternate' | 'alternate' | 'alias' | 'country';

/** The predicate of the partial trigram index. Minor alternates would treble its build time. */
export const FUZZY_NAME_PREDICATE = "kind <> 'alternate'";
