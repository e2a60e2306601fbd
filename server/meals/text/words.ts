/** Variant spellings and irregular plurals. */
const CANONICAL_FORMS = new Map([
  ['yogurt', 'yoghurt'],
  ['yogurts', 'yoghurt'],
  ['leaves', 'leaf'],
  ['loaves', 'loaf'],
  ['halves', 'piece'],
  ['choc', 'chocolate'],
]);
/** Plurals that name another food than their singular does. */
const INVARIANT_PLURALS = new Set(['greens', 'sweets', 'fries', 'wedges']);

/** Lower case, without accents. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** A key that a word's singular and plural share. It need not be a word: `berries` gives `berri`. */
export function stemWord(word: string): string {
  const canonical = CANONICAL_FORMS.get(word) ?? word;
  if (canonical.length <= 2 || INVARIANT_PLURALS.has(canonical)) {
    return canonical;
  }
  return canonical
    .replace(/(?<!s)s$/, '')
    .replace(/(?<=..)(ie|y)$/, 'i')
    .replace(/(?<=..(o|ch|sh|ss|x))e$/, '');
}

export function isPlural(name: string): boolean {
  return /[^su]s$/.test(name);
}

export function createStemSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/).map(stemWord));
}

/** Words that leave a food's figures as they are. */
export const NEUTRAL_WORDS = createStemSet(`
  i ive we had have ate eaten eat drank just some of the my for at in from as it was this that about
  around approx approximately roughly maybe like only also each total more extra another made using
  breakfast brunch lunch dinner supper snack dessert starter meal today yesterday morning afternoon
  evening tonight night last leftover homemade home takeaway takeout restaurant shop store bought
  fresh freshly frozen canned tinned organic plain natural regular normal standard classic ripe whole full
  raw cooked boiled steamed grilled baked roast roasted poached toasted smoked broiled seared braised
  stewed barbecued bbq microwaved air oven pan slow hard soft warm hot cold iced chilled instant
  sliced chopped diced grated shredded mashed smashed crushed ground melted peeled squeezed cubed
  mixed assorted skinless boneless lean salted unsalted unsweetened spicy mild mature smooth crunchy
  crispy creamy red green yellow white brown black dark baby wild sweet vanilla flavoured flavored
  wholemeal wholewheat wholegrain wheat grain multigrain seeded gluten free range style size sized
  italian indian chinese thai mexican french greek japanese korean top added mcdonald starbuck
  dry dried uncooked fried sauteed deep stir diet zero sugarfree decaffeinated single inch by tall
`);
