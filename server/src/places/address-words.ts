function toWordSet(text: string): Set<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Street types that precede the street's name, as in "Via Roma". */
const LEADING_STREET_WORDS = toWordSet(`
  allee av ave avenida avenue avinguda bd blvd boulevard calle carrer chemin corso cours impasse
  lungomare odos paseo passeig piazza placa place plaza praca promenade quai rambla route rua rue
  ulica via viale`);

const TRAILING_STREET_WORDS = toWordSet('cad caddesi drive lane rd road sokak square street way');

const MARKET_WORDS = toWordSet(`
  agora bazaar halles marche market markets markt mercado mercat mercato pazar pazari pescheria
  trznica`);

/** Words that can accompany a town's name without changing which town is meant. */
const DESCRIPTIVE_WORDS = toWordSet(`
  aci airport center central centrale centre city club covered downtown farmers fish harbour ile
  isla island isle isola marina municipal old port porto puerto quay shipyard town vieux village
  yacht`);

const CONNECTING_WORDS = toWordSet(`
  at da de dei del della des di do du el il in la las le les los near of the`);

/** Common nouns that are also the whole name of some town. */
const GENERIC_NOUNS = toWordSet('bar bay beach cay cove creek hill point reef rock sound st');

const SAINT_WORDS = toWordSet('san sant santa santo sao st ste');

export function isSaintWord(word: string): boolean {
  return SAINT_WORDS.has(word);
}

export function isMarketWord(word: string): boolean {
  return MARKET_WORDS.has(word);
}

export function isConnectingWord(word: string): boolean {
  return CONNECTING_WORDS.has(word);
}

function isNumber(word: string): boolean {
  return /\d/.test(word);
}

/** Whether `word` says nothing about which town is meant, as a postcode or "marina" does not. */
export function isFillerWord(word: string): boolean {
  return (
    isNumber(word) ||
    [MARKET_WORDS, DESCRIPTIVE_WORDS, CONNECTING_WORDS].some(words => words.has(word))
  );
}

export function isGenericWord(word: string): boolean {
  return isFillerWord(word) || GENERIC_NOUNS.has(word) || isAddressWord(word);
}

export function isAddressWord(word: string): boolean {
  return (
    isNumber(word) ||
    [LEADING_STREET_WORDS, TRAILING_STREET_WORDS, MARKET_WORDS].some(words => words.has(word))
  );
}

/** Whether the words after `word` name a street or market, as after "rue" or "mercato". */
export function isAddressStart(word: string): boolean {
  return LEADING_STREET_WORDS.has(word) || isMarketWord(word);
}

/** Whether the name that follows `words` is a street's, as after "12 rue de". */
export function isStreetPrefix(words: string[]): boolean {
  const [streetType = '', ...remainingWords] = words.filter(word => !isNumber(word));
  return LEADING_STREET_WORDS.has(streetType) && remainingWords.every(isConnectingWord);
}
